import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import { useNotificationPermission } from '../../store/notificationPermission';

const NotificationsOffRow = () => {
  const { isOff, hasRequested, turnOn } = useNotificationPermission();
  if (!isOff) {
    return null;
  }
  return (
    <Card hasRows>
      <LinkRow
        icon="bell-off-outline"
        title="Notifications off"
        description={
          hasRequested
            ? 'Open system settings to turn them on.'
            : 'Turn them on to hear about calls to action.'
        }
        onPress={turnOn}
      />
    </Card>
  );
};

export default NotificationsOffRow;
