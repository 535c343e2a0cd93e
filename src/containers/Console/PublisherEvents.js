import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/events/EventCard';
import QueryList from '../../components/QueryList';
import { usePublisherEvents } from '../../store/events';

/** A publisher's events in every state, for its editors. */
const PublisherEvents = ({ publisherId }) => {
  const query = usePublisherEvents(publisherId);
  return (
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
  );
};

export default PublisherEvents;
