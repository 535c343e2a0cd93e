import Screen from '../../components/Screen';

const FriendsFeed = () => <Screen isTab title="Friends" />;

export default FriendsFeed;
