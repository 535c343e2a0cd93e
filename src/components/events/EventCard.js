import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatAttendance, formatStart } from '../../utils/eventText';
import Card from '../Card';
import PublisherByline from '../PublisherByline';
import SecondaryText from '../SecondaryText';
import SplitRow from '../SplitRow';
import { useIsTextLarge } from '../useIsTextLarge';
import DateTile from './DateTile';
import EventPill from './EventPill';

/** `isInConsole` shows the event's state in place of its host and the viewer's RSVP. */
const EventCard = ({ event, isInConsole = false }) => {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <Card onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      {!isInConsole && <PublisherByline publisher={event.publisher} />}
      <View style={styles.summary}>
        {!isTextLarge && <DateTile wallClock={event.localStartsAt} />}
        <View style={styles.texts}>
          <Text variant="titleLarge">{event.title}</Text>
          <Text variant="bodyMedium">{formatStart(event)}</Text>
          <SecondaryText numberOfLines={2}>
            {event.online ? 'Online' : `${event.venue} · ${event.state}`}
          </SecondaryText>
        </View>
      </View>
      <SplitRow>
        <SecondaryText variant="bodySmall" style={styles.attendance}>
          {formatAttendance(event)}
        </SecondaryText>
        <EventPill event={event} showsPhase={isInConsole} />
      </SplitRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 4 },
  attendance: { flexShrink: 1 },
});

export default memo(EventCard);
