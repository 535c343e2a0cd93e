import '../fonts.css';
import './phone.css';
import './notifications.css';

import { Provider } from 'jotai';
import { createRoot } from 'react-dom/client';
import { createMMKV } from 'react-native-mmkv';

import { createHttpClient } from '../../../src/api/client';
import { createSocketClient } from '../../../src/api/socket';
import App from '../../../src/App';
import { openLink } from '../../../src/store/links';
import { handleNotificationPress } from '../../../src/store/notificationPresses';
import { createRuntime } from '../../../src/store/runtime';
import { signIn, signOut, tokenAtom } from '../../../src/store/session';
import { createPreviewDevice } from './device';
import ExternalApp from './ExternalApp';
import NotificationShade from './NotificationShade';
import { phoneId, systemStore } from './systemState';

const runtime = createRuntime({
  httpClient: createHttpClient(location.origin),
  realtime: createSocketClient(location.origin),
  storage: createMMKV({ id: `phone-${phoneId}` }),
  device: createPreviewDevice(),
});

runtime.device.subscribeToLinks(url => openLink(runtime.store, url));
runtime.device.notifications.subscribeToPresses(data =>
  handleNotificationPress(runtime, data),
);

// The workbench calls this with a test login's address and emailed code.
window.signInWithCode = credentials => {
  if (runtime.store.get(tokenAtom)) {
    signOut(runtime.store);
  }
  return signIn(runtime.store, credentials);
};

createRoot(document.getElementById('app')).render(<App runtime={runtime} />);
createRoot(document.getElementById('system')).render(
  <Provider store={systemStore}>
    <NotificationShade />
    <ExternalApp />
  </Provider>,
);
