import { useIsOffline } from '../store/reachability';
import Button from './Button';
import EmptyState from './EmptyState';
import Spinner from './Spinner';
import { useAnnouncement } from './useAnnouncement';

/** The loading, offline or error state of a query that has no data yet. */
const QueryFallback = ({ query }) => {
  const isOffline = useIsOffline();
  useAnnouncement(query.error?.message);

  if (isOffline) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Not saved on this phone"
        message="This will load when you're back online."
      />
    );
  }
  if (!query.error) {
    return <Spinner />;
  }
  if (query.error.code === 'not_found') {
    return (
      <EmptyState
        icon="help-circle-outline"
        title="No longer available"
        message={query.error.message}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn't load"
      message={query.error.message}>
      <Button variant="tonal" onPress={() => query.refetch()}>
        Try again
      </Button>
    </EmptyState>
  );
};

export default QueryFallback;
