import { revokeToken } from '../api/auth';
import { getRetryDelay } from '../utils/backoff';
import { appStateAtom, hasNetworkAtom } from './deviceState';
import { createDeviceAtom } from './storage';

// Stored, because sign-out works offline and the app may be killed before it reconnects.
const pendingTokensAtom = createDeviceAtom('pendingRevocations', []);

export function queueTokenRevocation(store, token) {
  store.set(pendingTokensAtom, tokens => [...tokens, token]);
}

/** Resolves to true once the server no longer accepts `token`. */
async function attemptRevocation(token) {
  try {
    await revokeToken(token);
    return true;
  } catch (error) {
    return error.status === 401;
  }
}

/** Revokes the tokens of signed-out sessions, retrying until the server answers. */
export function startTokenRevoker({ store }) {
  let failureCount = 0;
  let isRevoking = false;
  let isStopped = false;
  let retryTimer;

  function recordResult(isRevoked) {
    if (isRevoked) {
      failureCount = 0;
      // The subscription to this atom starts the next revocation.
      store.set(pendingTokensAtom, tokens => tokens.slice(1));
    } else {
      retryTimer = setTimeout(revokeNextToken, getRetryDelay(failureCount));
      failureCount += 1;
    }
  }

  async function revokeNextToken() {
    const tokens = store.get(pendingTokensAtom);
    if (tokens.length === 0 || isRevoking || !store.get(hasNetworkAtom)) {
      return;
    }
    clearTimeout(retryTimer);
    isRevoking = true;
    const isRevoked = await attemptRevocation(tokens[0]);
    isRevoking = false;
    if (!isStopped) {
      recordResult(isRevoked);
    }
  }

  function stopRevoker() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  revokeNextToken();
  return [
    store.sub(pendingTokensAtom, revokeNextToken),
    store.sub(hasNetworkAtom, revokeNextToken),
    store.sub(appStateAtom, revokeNextToken),
    stopRevoker,
  ];
}
