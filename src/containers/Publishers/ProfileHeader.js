import { DAILY_PUSH_CAP } from '@townbell/common/push.js';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import FollowButton from '../../components/FollowButton';
import PublisherSummary from '../../components/PublisherSummary';
import SectionHeading from '../../components/SectionHeading';
import SwitchRow from '../../components/SwitchRow';
import WebsiteRow from '../../components/WebsiteRow';
import { useFollowActions } from '../../store/follows';
import { useIsOffline } from '../../store/reachability';
import { SCREEN_MARGIN } from '../../theme';

const ProfileHeader = ({ publisher }) => {
  const isOffline = useIsOffline();
  const { setNotify } = useFollowActions(publisher);
  const hasRows = publisher.isFollowing || publisher.website !== null;

  return (
    <View style={styles.header}>
      <PublisherSummary publisher={publisher} />
      <FollowButton isMain publisher={publisher} />
      {hasRows && (
        <Card hasRows>
          {publisher.isFollowing && (
            <SwitchRow
              icon={publisher.notify ? 'bell-ring-outline' : 'bell-off-outline'}
              title="Notifications"
              description={`Up to ${DAILY_PUSH_CAP} calls to action a day`}
              value={publisher.notify}
              onValueChange={setNotify}
              disabled={isOffline}
            />
          )}
          {publisher.website && <WebsiteRow url={publisher.website} />}
        </Card>
      )}
      <SectionHeading>Active actions</SectionHeading>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});

export default ProfileHeader;
