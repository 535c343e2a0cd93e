import { DAILY_PUSH_CAP } from '@townbell/common/push.js';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import NotificationsOffRow from '../../components/NotificationsOffRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SecondaryText from '../../components/SecondaryText';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useFollowActions, useFollowedPublishers } from '../../store/follows';
import { useIsOffline } from '../../store/reachability';
import { SCREEN_MARGIN } from '../../theme';
import DeliverySetting from './DeliverySetting';

const PublisherSwitch = ({ publisher }) => {
  const { setNotify } = useFollowActions(publisher);
  const isOffline = useIsOffline();
  return (
    <SwitchRow
      leading={<Avatar name={publisher.name} />}
      title={publisher.name}
      label={`Notifications from ${publisher.name}`}
      value={publisher.notify}
      onValueChange={setNotify}
      disabled={isOffline}
    />
  );
};

const renderPublisher = publisher => <PublisherSwitch publisher={publisher} />;

const NotificationSettings = ({ navigation }) => {
  const query = useFollowedPublishers();
  return (
    <Screen title="Notification settings">
      <QueryList
        query={query}
        renderItem={renderPublisher}
        header={
          <View style={styles.header}>
            <NotificationsOffRow />
            <DeliverySetting />
            <Section title="Who you follow">
              <SecondaryText>
                Each can notify you up to {DAILY_PUSH_CAP} times a day. Turn one
                off and their calls to action still appear in For You.
              </SecondaryText>
            </Section>
          </View>
        }
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title="You don't follow anyone yet">
            <Button onPress={() => navigation.navigate('Discover')}>
              Discover
            </Button>
          </EmptyState>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
});

export default NotificationSettings;
