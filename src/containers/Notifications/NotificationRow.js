import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Age from '../../components/Age';
import Avatar from '../../components/Avatar';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useOpenNotification } from '../../store/notificationPresses';
import AppIcon from './AppIcon';

const NotificationRow = ({ notification }) => {
  const { title, body, data, createdAt, isRead, isExpired } = notification;
  const { colors } = useTheme();
  const openNotification = useOpenNotification();

  return (
    <Row
      title={title}
      description={body}
      leading={data.publisherId ? <Avatar name={title} /> : <AppIcon />}
      trailing={
        <View style={styles.status}>
          <Age date={createdAt} />
          {!isRead && !isExpired && (
            <View
              role="img"
              aria-label="Unread"
              style={[styles.unreadDot, { backgroundColor: colors.primary }]}
            />
          )}
        </View>
      }
      onPress={() => openNotification(data)}>
      {isExpired && <Pill style={styles.closedPill}>Closed</Pill>}
    </Row>
  );
};

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: 8 },
  unreadDot: { width: 12, height: 12, borderRadius: 6 },
  closedPill: { alignSelf: 'flex-start', marginTop: 4 },
});

export default NotificationRow;
