import { formatOfficialName, formatSeat } from '@townbell/common/officials.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceRow from '../../components/ChoiceRow';
import FieldFrame from '../../components/forms/FieldFrame';
import OfficialAvatar from '../../components/OfficialAvatar';
import Row from '../../components/Row';
import { findUnavailableReason } from './recipients';

const MIN_ROW_COUNT = 5;

const RecipientRow = ({ official, unavailableReason, isChecked, onPress }) => {
  const rowProps = {
    leading: <OfficialAvatar official={official} />,
    title: formatOfficialName(official),
  };
  return unavailableReason ? (
    <Row {...rowProps} accessible description={unavailableReason} />
  ) : (
    <ChoiceRow
      {...rowProps}
      role="checkbox"
      description={formatSeat(official)}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
};

const RecipientsField = ({ control, action, method, targets, recipients }) => {
  const { field, fieldState } = useController({ control, name: 'officialIds' });
  const recipientIds = recipients.map(({ id }) => id);

  // A long list starts collapsed, but never hides a recipient.
  const [rowCount, setRowCount] = useState(
    Math.max(MIN_ROW_COUNT, targets.indexOf(recipients.at(-1)) + 1),
  );

  const toggleRecipient = ({ id }) =>
    field.onChange(
      recipientIds.includes(id)
        ? recipientIds.filter(otherId => otherId !== id)
        : [...recipientIds, id],
    );

  return (
    <FieldFrame label="To" errorMessage={fieldState.error?.message}>
      <Card hasRows role="group" aria-label="To">
        {targets.slice(0, rowCount).map(official => (
          <RecipientRow
            key={official.id}
            official={official}
            unavailableReason={findUnavailableReason(action, method, official)}
            isChecked={recipientIds.includes(official.id)}
            onPress={() => toggleRecipient(official)}
          />
        ))}
        {targets.length > rowCount && (
          <Button
            variant="text"
            onPress={() =>
              setRowCount(targets.length)
            }>{`Show all ${targets.length} officials`}</Button>
        )}
      </Card>
    </FieldFrame>
  );
};

export default RecipientsField;
