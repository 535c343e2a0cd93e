import { useState } from 'react';
import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import OptionPicker from './OptionPicker';
import PickerButton from './PickerButton';

/** `onChange` is called after the form's value has changed. */
const SelectField = ({
  control,
  name,
  label,
  hint,
  options,
  placeholder,
  disabled,
  onChange,
}) => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const changeValue = value => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        placeholder={placeholder}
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
