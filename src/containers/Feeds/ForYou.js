import Screen from '../../components/Screen';

const ForYou = () => <Screen isTab title="For You" />;

export default ForYou;
