import { useIsFocused } from '@react-navigation/native';
import { parseHttpsUrl } from '@townbell/common/urls.js';
import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';

// Payment pages move between domains and embed about:blank frames, so only the
// top frame's scheme is restricted.
function isRequestAllowed({ url, isTopFrame }) {
  return (
    parseHttpsUrl(url) !== null ||
    (isTopFrame === false && url.startsWith('about:'))
  );
}

/**
 * Shows an https page. The caller checks `url` first, because Android does not
 * ask before the first load.
 */
const BrowserView = ({ url, onUrlChange, renderLoading, renderError }) => {
  const [sourceUrl, setSourceUrl] = useState(url);
  const [canGoBack, setCanGoBack] = useState(false);
  const webViewRef = useRef(null);
  const isFocused = useIsFocused();

  // Android's Back button steps through the page's history before it leaves.
  useEffect(() => {
    if (canGoBack && isFocused) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          webViewRef.current.goBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [canGoBack, isFocused]);

  const trackNavigation = state => {
    setCanGoBack(state.canGoBack);
    onUrlChange(state.url);
  };

  const openWindowInPlace = ({ nativeEvent: { targetUrl } }) => {
    if (parseHttpsUrl(targetUrl)) {
      setSourceUrl(targetUrl);
    }
  };

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: sourceUrl }}
      // URLs outside this list would be handed to the system instead of refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isRequestAllowed}
      onOpenWindow={openWindowInPlace}
      onNavigationStateChange={trackNavigation}
      startInLoadingState
      renderLoading={renderLoading}
      renderError={renderError}
      allowsBackForwardNavigationGestures
      incognito
    />
  );
};

export default BrowserView;
