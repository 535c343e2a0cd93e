import { useCallback, useState } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useFeed } from '../../store/feeds';
import { useMostActive } from '../../store/mostActive';
import ActivityList from './ActivityList';
import ConnectionPill from './ConnectionPill';
import MostActive from './MostActive';

/** Returns `value`, or while `isFrozen`, the last one from before that. */
function useFrozenValue(value, isFrozen) {
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && frozenValue !== value) {
    setFrozenValue(value);
  }
  return frozenValue;
}

const Community = ({ navigation }) => {
  const { refetch: refetchFeed, ...feed } = useFeed('community');
  const { data: ranking, refetch: refetchActions } = useMostActive({
    hasActivity: feed.data?.length > 0,
  });
  // On iOS and Android, LegendList lets the rows move when its header's height changes.
  const actions = useFrozenValue(ranking, feed.isScrolled) ?? [];
  const refetch = useCallback(
    options => Promise.all([refetchFeed(options), refetchActions(options)]),
    [refetchFeed, refetchActions],
  );

  return (
    <Screen isTab title="Community" actions={<ConnectionPill />}>
      <ActivityList
        feed={{ ...feed, refetch }}
        header={actions.length > 0 ? <MostActive actions={actions} /> : null}
        empty={
          <EmptyState
            icon="earth"
            title="No public activity yet"
            message="Calls, letters and signatures that people share publicly appear here as they happen.">
            <Button onPress={() => navigation.navigate('ForYou')}>
              Find an action
            </Button>
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default Community;
