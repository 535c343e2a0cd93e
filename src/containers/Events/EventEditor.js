import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useEvent } from '../../store/events';
import EventForm from './EventForm';

const SavedEventEditor = ({ eventId }) => {
  const query = useEvent(eventId);
  return query.data ? (
    <EventForm event={query.data} />
  ) : (
    <Screen title="Edit event">
      <QueryFallback query={query} />
    </Screen>
  );
};

/** Takes `eventId` to edit an event, or `publisherId` to create one. */
const EventEditor = ({ route }) => {
  const { eventId, publisherId } = route.params;
  return eventId ? (
    <SavedEventEditor eventId={eventId} />
  ) : (
    <EventForm publisherId={publisherId} />
  );
};

export default EventEditor;
