import { useState } from 'react';

import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/events/EventCard';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useUpcomingEvents } from '../../store/events';
import { useUser } from '../../store/session';
import EventFilters from './EventFilters';

function getEmptyMessage({ state, fromDate }) {
  if (!state) {
    return fromDate ? 'Try an earlier date.' : 'Check back soon.';
  }
  return fromDate
    ? 'Try an earlier date or another state.'
    : 'Try another state, or check back soon.';
}

const Events = () => {
  const user = useUser();
  const [selectedState, setSelectedState] = useState(null);
  const [fromDate, setFromDate] = useState(null);
  const state = selectedState ?? user.state;
  const query = useUpcomingEvents({ state, from: fromDate?.toISOString() });

  return (
    <Screen isTab title="Events">
      <EventFilters
        state={state}
        fromDate={fromDate}
        onStateChange={setSelectedState}
        onFromDateChange={setFromDate}
      />
      <QueryList
        query={query}
        hasCards
        renderItem={event => <EventCard event={event} />}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            title="No upcoming events"
            message={getEmptyMessage({ state, fromDate })}
          />
        }
      />
    </Screen>
  );
};

export default Events;
