import { StackActions, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { launchStatusAtom, pendingContactAtom } from '../../store/contactFlow';
import { appStateAtom } from '../../store/deviceState';
import CallQuestion from './CallQuestion';
import YesNoQuestion from './YesNoQuestion';

/** Opens the pending contact's web page, if any, and then asks its question above any screen. */
const ContactPrompt = () => {
  const contact = useAtomValue(pendingContactAtom);
  const appState = useAtomValue(appStateAtom);
  const launchStatus = useAtomValue(launchStatusAtom);
  const navigation = useNavigation();
  const isBrowsing = contact !== null && launchStatus === 'browsing';
  // A link can open another action, and so another page, above an open page.
  const browsedContactId = isBrowsing ? contact.id : null;

  useEffect(() => {
    if (browsedContactId) {
      navigation.dispatch(StackActions.push('ContactBrowser'));
    }
  }, [browsedContactId, navigation]);

  const isInAnotherApp =
    launchStatus === 'opening' || appState === 'background';
  if (!contact || isBrowsing || isInAnotherApp) {
    return null;
  }
  const Question = contact.method === 'call' ? CallQuestion : YesNoQuestion;
  return (
    <Question
      key={contact.id}
      contact={contact}
      hasLaunchFailed={launchStatus === 'failed'}
    />
  );
};

export default ContactPrompt;
