import { useIsOffline } from '../store/reachability';
import Button from './Button';
import Notice from './Notice';
import Spinner from './Spinner';

/** Like QueryFallback, for one section of a screen that has other content. */
const InlineQueryFallback = ({ query }) => {
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <Notice
        icon="wifi-off"
        message="This will load when you're back online."
      />
    );
  }
  if (!query.error) {
    return <Spinner />;
  }
  return (
    <Notice tone="error" message={query.error.message}>
      <Button variant="dangerText" onPress={() => query.refetch()}>
        Try again
      </Button>
    </Notice>
  );
};

export default InlineQueryFallback;
