import {
  formatPhoneNumber,
  listCallableOffices,
} from '@townbell/common/officials.js';
import { useState } from 'react';
import { View } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import SecondaryText from '../../components/SecondaryText';
import Sheet from '../../components/Sheet';
import { dialOffice, getContactOfficial } from '../../store/contactFlow';
import { useRuntime } from '../../store/runtimeContext';
import NextOfficialSwitch from './NextOfficialSwitch';
import OfficeRows from './OfficeRows';
import Script from './Script';
import { describeContact, useContactAnswer } from './useContactAnswer';

const OtherOffices = ({ official, dialedOffice }) => {
  const runtime = useRuntime();
  const [isExpanded, setIsExpanded] = useState(false);
  const offices = listCallableOffices(official).filter(
    ({ phone }) => phone !== dialedOffice.phone,
  );
  const selectOffice = office => dialOffice(runtime, office);

  if (offices.length === 0) {
    return null;
  }
  if (offices.length === 1) {
    return (
      <Button
        variant="text"
        icon="office-building-outline"
        onPress={() => selectOffice(offices[0])}>
        {`Try the ${offices[0].city} office`}
      </Button>
    );
  }
  return isExpanded ? (
    <Card hasRows>
      <OfficeRows offices={offices} onSelect={selectOffice} />
    </Card>
  ) : (
    <Button
      variant="text"
      icon="office-building-outline"
      onPress={() => setIsExpanded(true)}>
      Try another office
    </Button>
  );
};

const CallQuestion = ({ contact, hasLaunchFailed }) => {
  const { shouldContinue, setShouldContinue, submitAnswer, dismissQuestion } =
    useContactAnswer();
  // People also come back in the middle of the call to read the script.
  const [isScriptVisible, setIsScriptVisible] = useState(hasLaunchFailed);
  const official = getContactOfficial(contact);
  const phoneNumber = formatPhoneNumber(contact.office.phone);

  return (
    <Sheet title="Did you get through?">
      <SecondaryText
        selectable>{`${describeContact(contact)}\n${contact.office.city} office · ${phoneNumber}`}</SecondaryText>
      {hasLaunchFailed && (
        <Notice
          message={`The dialer didn't open. You can call ${phoneNumber} from any phone.`}
        />
      )}
      {isScriptVisible && (
        <Script template={contact.action.script} official={official} />
      )}
      <Button icon="check" onPress={() => submitAnswer('done')}>
        Yes
      </Button>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="voicemail"
          onPress={() => submitAnswer('voicemail')}>
          Voicemail
        </Button>
        <Button
          variant="tonal"
          icon="phone-missed"
          onPress={() => submitAnswer('no_answer')}>
          No answer
        </Button>
      </ButtonRow>
      <View>
        <NextOfficialSwitch
          contact={contact}
          value={shouldContinue}
          onValueChange={setShouldContinue}
        />
        <OtherOffices official={official} dialedOffice={contact.office} />
        <ButtonRow>
          <Button
            variant="text"
            onPress={() => setIsScriptVisible(!isScriptVisible)}>
            {isScriptVisible ? 'Hide script' : 'Show script'}
          </Button>
          <Button variant="text" onPress={dismissQuestion}>
            I didn't call
          </Button>
        </ButtonRow>
      </View>
    </Sheet>
  );
};

export default CallQuestion;
