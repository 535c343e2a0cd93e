import { useState } from 'react';
import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import OptionPicker from './OptionPicker';
import PickerButton from './PickerButton';

/** `onChange` is called after the form's value has changed. */
const SelectField = ({ control, name, label, options, disabled, onChange }) => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const changeValue = value => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          value={field.value}
          onChange={changeValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default SelectField;
