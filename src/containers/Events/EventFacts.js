import { useNavigation } from '@react-navigation/native';
import { STATES } from '@townbell/common/states.js';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import Row from '../../components/Row';
import {
  formatAttendance,
  formatCapacity,
  formatSchedule,
} from '../../utils/eventText';

const EventFacts = ({ event, phase }) => {
  const navigation = useNavigation();
  const { days, times } = formatSchedule(event);
  const { publisher } = event;

  return (
    <Card hasRows>
      <Row icon="calendar-outline" title={days} description={times} />
      {event.online ? (
        <Row icon="video-outline" title="Online" />
      ) : (
        <Row
          icon="map-marker-outline"
          title={event.venue}
          description={STATES[event.state].name}
        />
      )}
      <Row
        icon="account-multiple-outline"
        title={formatCapacity(event, phase === 'published')}
        description={formatAttendance(event)}
      />
      <LinkRow
        leading={<Avatar name={publisher.name} size={24} />}
        title={publisher.name}
        description="Host"
        onPress={() =>
          navigation.navigate('Publisher', { publisherId: publisher.id })
        }
      />
    </Card>
  );
};

export default EventFacts;
