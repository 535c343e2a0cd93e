import { createMMKV } from 'react-native-mmkv';

import { requestSignInCode } from '../../../../src/api/auth';
import { createRuntime } from '../../../../src/store/runtime';
import { signIn } from '../../../../src/store/session';
import { createTestDevice } from '../../../support/standIns/device';
import { createMemoryApi } from '../../../support/standIns/memoryApi';
import { createRealtimeEmitter } from '../../../support/standIns/realtime';

/** Gives each test the app's runtime on new stand-in services. */
export function setUpTestPhone() {
  const phone = {
    /** Starts a new runtime on the same storage, as after the app is killed. */
    restart() {
      phone.runtime?.stop();
      const { api, realtime, storage, device } = phone;
      phone.runtime = createRuntime({
        httpClient: api.httpClient,
        realtime,
        storage,
        device,
      });
    },
    async signIn(email = 'sam@example.test') {
      await requestSignInCode(email);
      await signIn(phone.runtime.store, {
        email,
        code: phone.api.codesByEmail.get(email),
      });
    },
  };

  beforeEach(() => {
    phone.api = createMemoryApi();
    phone.realtime = createRealtimeEmitter();
    phone.device = createTestDevice();
    phone.storage = createMMKV();
    phone.restart();
  });

  afterEach(() => {
    phone.runtime.stop();
    phone.runtime = null;
  });

  return phone;
}
