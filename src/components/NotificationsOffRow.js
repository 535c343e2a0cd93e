import { useNotificationPermission } from '../store/notificationPermission';
import { useDevice } from '../store/runtimeContext';
import Card from './Card';
import LinkRow from './LinkRow';

const NotificationsOffRow = () => {
  const { notifications } = useDevice();
  const { isOff, hasRequested } = useNotificationPermission();
  if (!isOff || !hasRequested) {
    return null;
  }
  return (
    <Card hasRows>
      <LinkRow
        icon="bell-off-outline"
        title="Notifications off"
        description="Open system settings to turn them on."
        onPress={() => notifications.openSettings()}
      />
    </Card>
  );
};

export default NotificationsOffRow;
