import Card from '../../components/Card';
import Notice from '../../components/Notice';
import SwitchRow from '../../components/SwitchRow';
import { useInstantAlerts } from '../../store/instantAlerts';
import { useNotificationPermission } from '../../store/notificationPermission';

const DeliverySetting = () => {
  const { isOff } = useNotificationPermission();
  const { isSupported, isEnabled, setIsEnabled } = useInstantAlerts();
  if (!isSupported) {
    return (
      <Notice message="Alerts arrive at once while Townbell is open. At other times they wait for Background App Refresh, which can take hours." />
    );
  }
  return (
    <Card hasRows>
      <SwitchRow
        icon="lightning-bolt-outline"
        title="Instant alerts"
        description="Uses more battery. Without it, alerts can take 15 minutes or more."
        value={isEnabled && !isOff}
        onValueChange={setIsEnabled}
        disabled={isOff}
      />
    </Card>
  );
};

export default DeliverySetting;
