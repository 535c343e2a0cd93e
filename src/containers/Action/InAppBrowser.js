import { parseHttpsUrl } from '@townbell/common/urls.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import { useUrlOpener } from '../../components/useUrlOpener';
import { useDevice } from '../../store/runtimeContext';

const PageFallback = ({ children }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
};

const renderLoading = () => (
  <PageFallback>
    <Spinner />
  </PageFallback>
);

const renderError = () => (
  <PageFallback>
    <EmptyState
      icon="web-off"
      title="This page didn't load"
      message="Check your connection, or open it in your browser."
    />
  </PageFallback>
);

/** Shows the https page at `url` under its current host. `children` go in the footer. */
const InAppBrowser = ({ url, children }) => {
  const { BrowserView } = useDevice();
  const openUrl = useUrlOpener();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const initialUrl = parseHttpsUrl(url);
  const [currentUrl, setCurrentUrl] = useState(initialUrl);

  return (
    <Screen
      title={currentUrl.hostname}
      actions={
        <IconButton
          icon="open-in-new"
          label="Open in browser"
          onPress={() => openUrl(initialUrl.href)}
        />
      }
      // Above the keyboard, the footer would cover the page's focused field.
      footer={isKeyboardVisible ? null : children}>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.page}>
        <BrowserView
          url={initialUrl.href}
          onUrlChange={newUrl =>
            setCurrentUrl(previousUrl => parseHttpsUrl(newUrl) ?? previousUrl)
          }
          renderLoading={renderLoading}
          renderError={renderError}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default InAppBrowser;
