import { formatCount, formatQuantity } from '@townbell/common/text.js';

import { useActionCounters } from '../store/counters';
import SecondaryText from './SecondaryText';

function describeSignatures(signerCount, petitionGoal) {
  return petitionGoal
    ? `${formatCount(signerCount)} of ${formatCount(petitionGoal)} signed`
    : `${formatCount(signerCount)} signed`;
}

/** The live count: signatures for a plain petition, otherwise people. */
const ActionCount = ({
  action,
  showsSignatures = action.methods.join() === 'petition',
}) => {
  const { completionCount, signerCount } = useActionCounters(action);
  return (
    <SecondaryText variant="bodySmall">
      {showsSignatures
        ? describeSignatures(signerCount, action.petitionGoal)
        : `${formatQuantity(completionCount, 'person', 'people')} took action`}
    </SecondaryText>
  );
};

export default ActionCount;
