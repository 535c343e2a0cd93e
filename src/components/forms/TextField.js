import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import FieldFrame from './FieldFrame';

const TextField = ({
  control,
  name,
  label,
  hint,
  minHeight = 120,
  ref,
  ...inputProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const { colors } = useTheme();
  const inputRef = useRef(null);
  // The form focuses the first invalid field; a caller may need the input too.
  useImperativeHandle(field.ref, () => inputRef.current, []);
  useImperativeHandle(ref, () => inputRef.current, []);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        maxFontSizeMultiplier={2}
        style={{ backgroundColor: colors.surface }}
        contentStyle={inputProps.multiline && [styles.multiline, { minHeight }]}
        outlineStyle={styles.outline}
        {...inputProps}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  outline: { borderRadius: 12 },
  multiline: { paddingTop: 12, paddingBottom: 12, lineHeight: 24 },
});

export default TextField;
