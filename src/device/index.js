import BootSplash from 'react-native-bootsplash';

import { getAppState, subscribeToAppState } from './appState';
import BrowserView from './BrowserView';
import { openUrl, subscribeToLinks } from './links';
import { configureNetworkCheck, subscribeToNetwork } from './network';
import { notifications } from './notifications';
import { copyText, shareCsvFile, shareText } from './sharing';

/** Builds the device service: everything that the app asks of the phone. */
export function createDevice(apiUrl) {
  configureNetworkCheck(apiUrl);
  return {
    BrowserView,
    copyText,
    getAppState,
    hideSplash: () => BootSplash.hide({ fade: true }),
    notifications,
    openUrl,
    shareCsvFile,
    shareText,
    subscribeToAppState,
    subscribeToLinks,
    subscribeToNetwork,
  };
}
