import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import { usePublisherEvents } from '../../store/events';
import { SCREEN_MARGIN } from '../../theme';
import EventCard from './EventCard';

/** A publisher's events in every state, for its editors. */
const PublisherEvents = ({ publisherId }) => {
  const navigation = useNavigation();
  const query = usePublisherEvents(publisherId);
  return (
    <View style={styles.fill}>
      <QueryList
        query={query}
        hasCards
        renderItem={event => <EventCard event={event} isInConsole />}
        empty={
          <EmptyState
            icon="calendar-plus"
            title="No events yet"
            message="Invite people to a town hall, a rally or an online briefing."
          />
        }
      />
      <Button
        icon="plus"
        onPress={() => navigation.navigate('EventForm', { publisherId })}
        style={styles.button}>
        New event
      </Button>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { marginHorizontal: SCREEN_MARGIN, marginVertical: 12 },
});

export default PublisherEvents;
