import { formatQuantity } from '@townbell/common/text.js';
import { StyleSheet, View } from 'react-native';

import Notice from '../../components/Notice';
import SecondaryText from '../../components/SecondaryText';
import { SCREEN_MARGIN } from '../../theme';
import { formatDirectoryDate } from './formatDirectoryDate';

function getWarning({ asOf, isStale, congressStartDate, officialCount }) {
  const advice = 'Ask whoever runs the server to import the current files.';
  if (officialCount === 0) {
    return `No officials have been imported. ${advice}`;
  }
  if (isStale) {
    return `This directory is out of date: a new Congress began on ${formatDirectoryDate(congressStartDate)}. ${advice}`;
  }
  return asOf === null
    ? 'This directory has no date, so it may list an earlier Congress. Ask whoever runs the server to import the files with their date.'
    : null;
}

const DirectoryStatus = ({ status }) => {
  const warning = getWarning(status);
  const facts = [
    formatQuantity(status.officialCount, 'active official'),
    formatQuantity(status.zipCount, 'ZIP code'),
  ];
  return (
    <View style={styles.status}>
      {warning && (
        <Notice tone="urgent" icon="alert-outline" message={warning} />
      )}
      <SecondaryText>
        {status.asOf && `As of ${formatDirectoryDate(status.asOf)}\n`}
        {facts.join(' · ')}
      </SecondaryText>
    </View>
  );
};

const styles = StyleSheet.create({
  status: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});

export default DirectoryStatus;
