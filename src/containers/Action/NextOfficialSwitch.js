import { formatOfficialName } from '@townbell/common/officials.js';
import { StyleSheet } from 'react-native';

import SwitchRow from '../../components/SwitchRow';

const VERBS = { call: 'call', tweet: 'tweet at', email: 'write to' };

/** Decides whether answering goes straight on to the next official, if there is one. */
const NextOfficialSwitch = ({ contact, value, onValueChange }) => {
  const nextOfficial = contact.officials[contact.officialIndex + 1];
  return nextOfficial ? (
    <SwitchRow
      title={`Then ${VERBS[contact.method]} ${formatOfficialName(nextOfficial)}`}
      value={value}
      onValueChange={onValueChange}
      style={styles.row}
    />
  ) : null;
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -16 },
});

export default NextOfficialSwitch;
