import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import { useNotificationPermission } from '../../store/notificationPermission';

const DENIED_TEXTS = {
  title: 'Notifications off',
  description: 'Open system settings to turn them on.',
};
const UNREQUESTED_TEXTS = {
  title: 'Turn on notifications',
  description: 'Hear about calls to action, your events and your letters.',
};

const NotificationsOffRow = () => {
  const { isOff, hasRequested, turnOn } = useNotificationPermission();
  if (!isOff) {
    return null;
  }
  return (
    <Card hasRows>
      <LinkRow
        icon="bell-off-outline"
        {...(hasRequested ? DENIED_TEXTS : UNREQUESTED_TEXTS)}
        onPress={turnOn}
      />
    </Card>
  );
};

export default NotificationsOffRow;
