import { useNavigation } from '@react-navigation/native';
import { MAX_UNREAD_COUNT } from '@townbell/common/push.js';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import IconButton from '../../components/IconButton';
import { useUnreadCount } from '../../store/notifications';
import { FONTS } from '../../theme';

const NotificationBell = () => {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const countText =
    unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? `Notifications, ${countText} unread`
            : 'Notifications'
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge size={20} allowFontScaling={false} style={styles.count}>
            {countText}
          </Badge>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 4, right: 2, pointerEvents: 'none' },
  count: { ...FONTS.bold, fontSize: 11, lineHeight: 20 },
});

export default NotificationBell;
