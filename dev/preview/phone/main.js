import '../fonts.css';
import './phone.css';

import { Provider } from 'jotai';
import { createRoot } from 'react-dom/client';
import { createMMKV } from 'react-native-mmkv';

import { createHttpClient } from '../../../src/api/client';
import { createSocketClient } from '../../../src/api/socket';
import App from '../../../src/App';
import { createRuntime } from '../../../src/store/runtime';
import { signIn } from '../../../src/store/session';
import { createPreviewDevice } from './device';
import ExternalApp from './ExternalApp';
import { systemStore } from './systemState';

// Each phone on the page has its own storage, so two people can be signed in.
const phoneId = new URLSearchParams(location.search).get('phone') ?? '1';

const runtime = createRuntime({
  httpClient: createHttpClient(location.origin),
  realtime: createSocketClient(location.origin),
  storage: createMMKV({ id: `phone-${phoneId}` }),
  device: createPreviewDevice(),
});

// The workbench calls this with a test login's address and emailed code.
window.signInWithCode = credentials => signIn(runtime.store, credentials);

createRoot(document.getElementById('app')).render(<App runtime={runtime} />);
createRoot(document.getElementById('system')).render(
  <Provider store={systemStore}>
    <ExternalApp />
  </Provider>,
);
