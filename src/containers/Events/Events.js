import Screen from '../../components/Screen';

const Events = () => <Screen isTab title="Events" />;

export default Events;
