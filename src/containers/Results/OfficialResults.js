import { CONTACT_METHODS } from '@townbell/common/constants.js';
import { formatOfficialName, formatSeat } from '@townbell/common/officials.js';
import {
  MIN_PEOPLE_PER_OFFICIAL,
  OFFICIAL_REFRESH_MINUTES,
} from '@townbell/common/outcomes.js';
import { formatCount } from '@townbell/common/text.js';
import { useState } from 'react';
import { Text } from 'react-native-paper';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import Section from '../../components/Section';
import { formatTime } from '../../utils/dates';
import { METHOD_LABELS } from '../../utils/labels';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 25;

function describeContacts(official) {
  const counts = official.peopleCountByMethod;
  const methodTexts = CONTACT_METHODS.filter(method => counts[method]).map(
    method =>
      `${formatCount(counts[method])} ${METHOD_LABELS[method].pastTense}`,
  );
  return [formatSeat(official), ...methodTexts].join(' · ');
}

const OfficialResults = ({ results: { officials, officialsCountedUntil } }) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title="People by official">
      {officials.length > 0 && (
        <Card hasRows>
          {officials.slice(0, rowCount).map(official => (
            <Row
              key={official.id}
              accessible
              title={formatOfficialName(official)}
              description={describeContacts(official)}
              trailing={
                <Text variant="headlineSmall">
                  {formatCount(official.peopleCount)}
                </Text>
              }
            />
          ))}
          {officials.length > rowCount && (
            <Button
              variant="text"
              onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}>
              Show more
            </Button>
          )}
        </Card>
      )}
      <SecondaryText variant="bodySmall">
        {`To protect privacy, these figures start at ${MIN_PEOPLE_PER_OFFICIAL} people and refresh every ${OFFICIAL_REFRESH_MINUTES} minutes. Last counted at ${formatTime(officialsCountedUntil)}.`}
      </SecondaryText>
    </Section>
  );
};

export default OfficialResults;
