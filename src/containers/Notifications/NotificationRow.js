import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Age from '../../components/Age';
import AppIcon from '../../components/AppIcon';
import Avatar from '../../components/Avatar';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useOpenNotification } from '../../store/notificationPresses';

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
        !isRead &&
        !isExpired && (
          <View
            role="img"
            aria-label="Unread"
            style={[styles.unreadDot, { backgroundColor: colors.primary }]}
          />
        )
      }
      onPress={() => openNotification(data)}>
      <View style={styles.status}>
        <Age date={createdAt} />
        {isExpired && <Pill>Closed</Pill>}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
  },
  unreadDot: { width: 12, height: 12, borderRadius: 6 },
});

export default NotificationRow;
