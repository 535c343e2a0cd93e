import { useCurrentTime } from '../store/currentTime';
import { formatAge } from '../utils/dates';
import SecondaryText from './SecondaryText';

const Age = ({ date }) => {
  const now = useCurrentTime();
  return (
    <SecondaryText variant="bodySmall">{formatAge(date, now)}</SecondaryText>
  );
};

export default Age;
