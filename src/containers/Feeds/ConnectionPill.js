import { StyleSheet, View } from 'react-native';

import Pill from '../../components/Pill';
import { useConnectionStatus } from '../../store/socketManager';
import { SCREEN_MARGIN } from '../../theme';

const STATUS_LABELS = {
  live: { name: 'Live', tone: 'done', icon: 'circle-medium' },
  reconnecting: { name: 'Reconnecting', tone: 'urgent' },
  offline: { name: 'Offline', tone: 'neutral' },
};

const ConnectionPill = () => {
  const { name, tone, icon } = STATUS_LABELS[useConnectionStatus()];
  return (
    <View aria-live="polite" style={styles.container}>
      <Pill tone={tone} icon={icon}>
        {name}
      </Pill>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginRight: SCREEN_MARGIN - 4 },
});

export default ConnectionPill;
