import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { openOverlayIdsAtom } from '../store/overlays';

/** Draws overlays above `children`, which it hides from screen readers meanwhile. */
const OverlayHost = ({ children }) => {
  const hasOpenOverlay = useAtomValue(openOverlayIdsAtom).length > 0;
  return (
    <Portal.Host>
      <View
        aria-hidden={hasOpenOverlay}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default OverlayHost;
