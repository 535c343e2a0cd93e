import { useMutation } from '@tanstack/react-query';
import axios from 'axios';

import { TEST_LOGINS } from '../../testLogins';

async function waitForPhoneWindow(phoneId) {
  const frame = document.getElementById(`phone-${phoneId}`);
  if (!frame.contentWindow.signInWithCode) {
    await new Promise(resolve =>
      frame.addEventListener('load', resolve, { once: true }),
    );
  }
  return frame.contentWindow;
}

async function signInOnPhone({ email, phoneId }) {
  const phoneWindow = await waitForPhoneWindow(phoneId);
  await axios.post('/v1/auth/code', { email });
  const { data: mailbox } = await axios.get('/mailbox');
  const { code } = mailbox.messages.find(
    message => message.code && message.recipient === email,
  );
  await phoneWindow.signInWithCode({ email, code });
}

const TestLogins = ({ phoneIds }) => {
  const signIn = useMutation({ mutationFn: signInOnPhone });
  return (
    <section>
      <h2>Test logins</h2>
      <p>
        A button requests a real code and enters it. Any other address works
        too: its code arrives below.
      </p>
      {TEST_LOGINS.map(({ role, email }) => (
        <div key={role} className="login">
          <span>
            <strong>{role}</strong>
            {email}
          </span>
          {phoneIds.map(phoneId => (
            <button
              key={phoneId}
              aria-label={`Sign in as ${role} on phone ${phoneId}`}
              disabled={signIn.isPending}
              onClick={() => signIn.mutate({ email, phoneId })}>
              {phoneIds.length === 1 ? 'Sign in' : `Phone ${phoneId}`}
            </button>
          ))}
        </div>
      ))}
      {signIn.isError && <p role="alert">{signIn.error.message}</p>}
    </section>
  );
};

export default TestLogins;
