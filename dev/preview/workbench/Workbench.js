import { useState } from 'react';

import Mailbox from './Mailbox';
import TestLogins from './TestLogins';

const Workbench = () => {
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const phoneIds = hasSecondPhone ? [1, 2] : [1];

  return (
    <main>
      {phoneIds.map(phoneId => (
        <iframe
          key={phoneId}
          id={`phone-${phoneId}`}
          title={`Phone ${phoneId}`}
          src={`/phone.html?phone=${phoneId}`}
        />
      ))}
      <aside>
        <h1>Townbell preview</h1>
        <label>
          <input
            type="checkbox"
            checked={hasSecondPhone}
            onChange={event => setHasSecondPhone(event.target.checked)}
          />
          Show a second phone
        </label>
        <TestLogins phoneIds={phoneIds} />
        <Mailbox />
      </aside>
    </main>
  );
};

export default Workbench;
