import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useEvent } from '../../store/events';
import EventEditor from './EventEditor';

const SavedEventEditor = ({ eventId }) => {
  const query = useEvent(eventId);
  return query.data ? (
    <EventEditor event={query.data} />
  ) : (
    <Screen title="Edit event">
      <QueryFallback query={query} />
    </Screen>
  );
};

/** Takes `eventId` to edit an event, or `publisherId` to create one. */
const EventForm = ({ route }) => {
  const { eventId, publisherId } = route.params;
  return eventId ? (
    <SavedEventEditor eventId={eventId} />
  ) : (
    <EventEditor publisherId={publisherId} />
  );
};

export default EventForm;
