import { useState } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useUser } from '../../store/session';
import ActivityRow from './ActivityRow';
import FeedList from './FeedList';
import PersonSheet from './PersonSheet';
import { useArrivedIds } from './useArrivedIds';

const SLIDE_DURATION_MS = 220;
// Reanimated skips it when the system's "reduce motion" setting is on.
const ROW_ENTRANCE = FadeInUp.duration(SLIDE_DURATION_MS);

const ActivityList = ({ feed, ...listProps }) => {
  const user = useUser();
  const arrivedIds = useArrivedIds(feed.data);
  // The sheet is not part of its row, which a live change can unmount.
  const [selectedPerson, setSelectedPerson] = useState(null);

  const renderRow = activity => {
    const isArriving = !feed.isScrolled && arrivedIds.includes(activity.id);
    return (
      <Animated.View entering={isArriving ? ROW_ENTRANCE : undefined}>
        <ActivityRow
          activity={activity}
          isOwn={activity.userId === user.id}
          onSelectPerson={setSelectedPerson}
        />
      </Animated.View>
    );
  };

  return (
    <>
      <FeedList feed={feed} renderItem={renderRow} {...listProps} />
      {selectedPerson && (
        <PersonSheet
          person={selectedPerson}
          onClose={() => setSelectedPerson(null)}
        />
      )}
    </>
  );
};

export default ActivityList;
