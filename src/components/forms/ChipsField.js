import { useController } from 'react-hook-form';

import ChoiceChips from '../ChoiceChips';
import FieldFrame from './FieldFrame';

const ChipsField = ({ control, name, label, hint, ...chipProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <ChoiceChips
        label={label}
        value={field.value}
        onChange={field.onChange}
        {...chipProps}
      />
    </FieldFrame>
  );
};

export default ChipsField;
