import { formatOfficialName } from '@townbell/common/officials.js';
import { useState } from 'react';

import { cancelContact, confirmContact } from '../../store/contactAnswers';
import { getContactOfficial } from '../../store/contactFlow';
import { useRuntime } from '../../store/runtimeContext';

/** Returns "Sen. Dana Okafor · 1 of 3", or a donation's recipient. */
export function describeContact(contact) {
  const { action, officials, officialIndex } = contact;
  const official = getContactOfficial(contact);
  return [
    official ? formatOfficialName(official) : action.publisher.name,
    officials.length > 1 && `${officialIndex + 1} of ${officials.length}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Holds the state and handlers that every question about a contact shares. */
export function useContactAnswer() {
  const runtime = useRuntime();
  const [shouldContinue, setShouldContinue] = useState(true);
  return {
    shouldContinue,
    setShouldContinue,
    submitAnswer: outcome =>
      confirmContact(runtime, { outcome, shouldContinue }),
    dismissQuestion: () => cancelContact(runtime),
  };
}
