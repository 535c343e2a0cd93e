import {
  configureNetworkCheck,
  subscribeToNetwork,
} from '../../../src/device/network';
import BrowserView from './BrowserView';
import { previewNotifications } from './notifications';
import {
  appStateAtom,
  clipboardAtom,
  externalAppAtom,
  isPageHiddenAtom,
  systemStore,
} from './systemState';

function describeExternalApp(url) {
  const { protocol, hostname, searchParams } = new URL(url);
  if (protocol === 'tel:') {
    return { name: 'Dialer', text: url };
  }
  if (hostname === 'x.com' && searchParams.has('text')) {
    return { name: 'Tweet composer', text: searchParams.get('text') };
  }
  return { name: 'Browser', text: url };
}

async function showShareSheet(text) {
  systemStore.set(externalAppAtom, { name: 'Share sheet', text });
}

// A link arrives as the page's hash: phone.html#townbell://actions/<id>.
function subscribeToLinks(listener) {
  function deliverLink() {
    const link = location.hash.slice(1);
    history.replaceState(null, '', location.pathname + location.search);
    listener(link);
  }
  deliverLink();
  addEventListener('hashchange', deliverLink);
  return () => removeEventListener('hashchange', deliverLink);
}

/** Builds the device service for a browser page. */
export function createPreviewDevice() {
  configureNetworkCheck(location.origin);
  addEventListener('pagehide', () => systemStore.set(isPageHiddenAtom, true));
  addEventListener('pageshow', () => systemStore.set(isPageHiddenAtom, false));
  const getAppState = () => systemStore.get(appStateAtom);

  return {
    BrowserView,
    copyText: text => systemStore.set(clipboardAtom, text),
    getAppState,
    hideSplash() {},
    notifications: previewNotifications,
    openUrl: async url =>
      systemStore.set(externalAppAtom, describeExternalApp(url)),
    shareCsvFile: ({ filename, csv }) => showShareSheet(`${filename}\n${csv}`),
    shareText: ({ message }) => showShareSheet(message),
    subscribeToAppState: listener =>
      systemStore.sub(appStateAtom, () => listener(getAppState())),
    subscribeToLinks,
    subscribeToNetwork,
  };
}
