import TextField from '../../../components/forms/TextField';
import { FIELD_LABELS } from './fieldLabels';

const PetitionFields = ({ control, isSigned }) => (
  <>
    <TextField
      multiline
      control={control}
      name="petitionText"
      label={FIELD_LABELS.petitionText}
      hint={
        isSigned
          ? "People have signed this text, so it can't change."
          : "What people sign. It can't change after the first signature."
      }
      disabled={isSigned}
    />
    <TextField
      control={control}
      name="petitionGoal"
      label={FIELD_LABELS.petitionGoal}
      hint="Optional. You can raise it later."
      inputMode="numeric"
    />
  </>
);

export default PetitionFields;
