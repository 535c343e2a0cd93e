import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { appStateAtom } from '../../store/deviceState';
import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../store/notifications';
import NotificationRow from './NotificationRow';

const renderNotification = notification => (
  <NotificationRow notification={notification} />
);

const Notifications = ({ navigation }) => {
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  const isVisible = useAtomValue(appStateAtom) === 'active' && isFocused;
  const newestUnreadTime = query.data?.find(({ isRead }) => !isRead)?.createdAt;

  useEffect(() => {
    if (isVisible && newestUnreadTime) {
      markRead(newestUnreadTime);
    }
  }, [isVisible, newestUnreadTime, markRead]);

  return (
    <Screen
      title="Notifications"
      actions={
        <IconButton
          icon="cog-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }>
      <QueryList
        query={query}
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="Calls to action from the organizations you follow will be listed here.">
            <Button onPress={() => navigation.navigate('Discover')}>
              Discover
            </Button>
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default Notifications;
