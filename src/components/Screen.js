import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';
import Toast from './Toast';

/**
 * The frame of every screen: safe areas, header, Offline banner, toast and
 * footer. `isRoot` is for a screen with no way back; tabs are always roots.
 */
const Screen = ({
  title,
  actions,
  footer,
  children,
  isTab = false,
  isRoot = isTab,
  onBack,
}) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab || footer ? 0 : insets.bottom,
  };
  const backButton = (
    <IconButton
      icon="arrow-left"
      label="Back"
      onPress={onBack ?? navigation.goBack}
    />
  );

  return (
    <View style={[styles.fill, frameStyle]}>
      <ScreenHeader
        title={title}
        leading={isRoot ? null : backButton}
        actions={actions}
      />
      <OfflineBanner />
      <View style={styles.fill}>
        {children}
        <Toast />
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Screen;
