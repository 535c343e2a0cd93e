import {
  formatOfficialName,
  formatPhoneNumber,
  formatSeat,
  listCallableOffices,
} from '@townbell/common/officials.js';
import { isOwnOfficial } from '@townbell/common/targets.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import OfficialRow from '../../components/OfficialRow';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { canUseChannel } from '../../utils/targets';
import ContactStatuses from './ContactStatuses';
import OfficialSheet from './OfficialSheet';

function describeMainContact(official, action) {
  if (action.methods.includes('call')) {
    const [office] = listCallableOffices(official);
    return office ? formatPhoneNumber(office.phone) : 'No phone listed';
  }
  return canUseChannel(action, official, 'tweet')
    ? `@${official.socialHandle}`
    : null;
}

function listTargetFacts(official, { action, user }) {
  return [
    formatSeat(official),
    describeMainContact(official, action),
    action.targetMode === 'specific' &&
      isOwnOfficial(official, user) &&
      'Represents you',
  ].filter(Boolean);
}

const TargetRow = ({ official, participation }) => {
  const { action, completions, now, isChannelDisabled, startChannel } =
    participation;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.line}>
      <OfficialRow
        official={official}
        description={listTargetFacts(official, participation).join(
          isTextLarge ? '\n' : ' · ',
        )}
        accessibilityHint="Shows every way to reach this official"
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}>
        <ContactStatuses
          completions={completions.filter(
            ({ officialId }) => officialId === official.id,
          )}
          now={now}
        />
      </OfficialRow>
      {canUseChannel(action, official, 'call') && (
        <View style={styles.button}>
          <IconButton
            isTonal
            icon="phone"
            label={`Call ${formatOfficialName(official)}`}
            disabled={isChannelDisabled('call')}
            onPress={() => startChannel('call', { official })}
          />
        </View>
      )}
      {isSheetOpen && (
        <OfficialSheet
          official={official}
          participation={participation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  button: { marginLeft: -8, marginRight: 12 },
});

export default TargetRow;
