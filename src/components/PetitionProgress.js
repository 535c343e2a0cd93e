import { useActionCounters } from '../store/counters';
import ProgressBar from './ProgressBar';

/** The live progress of a petition that has a goal; otherwise nothing. */
const PetitionProgress = ({ action }) => {
  const { signerCount } = useActionCounters(action);
  if (!action.methods.includes('petition') || !action.petitionGoal) {
    return null;
  }
  return (
    <ProgressBar
      label="Signatures toward the goal"
      progress={signerCount / action.petitionGoal}
    />
  );
};

export default PetitionProgress;
