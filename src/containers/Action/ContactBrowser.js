import { buildLetterDraft, composeLetter } from '@townbell/common/letters.js';
import { getContactPageUrl } from '@townbell/common/officials.js';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import SecondaryText from '../../components/SecondaryText';
import {
  getContactOfficial,
  launchStatusAtom,
  pendingContactAtom,
} from '../../store/contactFlow';
import { useDevice } from '../../store/runtimeContext';
import { useUser } from '../../store/session';
import InAppBrowser from './InAppBrowser';

const OfficialWebsite = ({ action, official, onClose }) => {
  const { copyText } = useDevice();
  const parties = { user: useUser(), official };
  const letter = composeLetter(buildLetterDraft(action, parties).body, parties);

  useEffect(() => {
    copyText(letter);
  }, [copyText, letter]);

  return (
    <InAppBrowser url={getContactPageUrl(official)}>
      <SecondaryText>
        Your letter is copied. Paste it into their contact form.
      </SecondaryText>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="content-copy"
          onPress={() => copyText(letter)}>
          Copy again
        </Button>
        <Button onPress={onClose}>Done</Button>
      </ButtonRow>
    </InAppBrowser>
  );
};

/** The donation page or the official's contact page. Leaving it asks the question. */
const ContactBrowser = ({ navigation }) => {
  const store = useStore();
  const [contact] = useState(() => store.get(pendingContactAtom));
  const closeBrowser = () => navigation.goBack();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        store.set(launchStatusAtom, 'finished'),
      ),
    [navigation, store],
  );

  return contact.method === 'donate' ? (
    <InAppBrowser url={contact.action.donateUrl}>
      <Button onPress={closeBrowser}>Done</Button>
    </InAppBrowser>
  ) : (
    <OfficialWebsite
      action={contact.action}
      official={getContactOfficial(contact)}
      onClose={closeBrowser}
    />
  );
};

export default ContactBrowser;
