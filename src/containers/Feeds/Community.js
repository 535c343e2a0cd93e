import Screen from '../../components/Screen';

const Community = () => <Screen isTab title="Community" />;

export default Community;
