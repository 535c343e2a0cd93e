import { parseHttpsUrl } from '@townbell/common/urls.js';
import { useState } from 'react';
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

  const openWindowInPlace = ({ nativeEvent: { targetUrl } }) => {
    if (parseHttpsUrl(targetUrl)) {
      setSourceUrl(targetUrl);
    }
  };

  return (
    <WebView
      source={{ uri: sourceUrl }}
      // URLs outside this list would be handed to the system instead of refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isRequestAllowed}
      onOpenWindow={openWindowInPlace}
      onNavigationStateChange={state => onUrlChange(state.url)}
      startInLoadingState
      renderLoading={renderLoading}
      renderError={renderError}
      allowsBackForwardNavigationGestures
      incognito
    />
  );
};

export default BrowserView;
