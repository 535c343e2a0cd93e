import { PLACEHOLDERS } from '@townbell/common/placeholders.js';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import TextField from '../../../components/forms/TextField';
import { FIELD_LABELS } from './fieldLabels';

/** A multiline field with chips that insert a placeholder at the caret. */
const TemplateField = ({ control, name, ...fieldProps }) => {
  const { field } = useController({ control, name });
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  // Controlled only after an insertion: Android's caret lags when it always is.
  const [forcedSelection, setForcedSelection] = useState(undefined);
  const label = FIELD_LABELS[name];

  const releaseSelection = () => setForcedSelection(undefined);
  const trackSelection = ({ nativeEvent }) => {
    selectionRef.current = nativeEvent.selection;
    releaseSelection();
  };

  const insertPlaceholder = placeholder => {
    const text = field.value;
    const { start, end } = selectionRef.current ?? {
      start: text.length,
      end: text.length,
    };
    const caretIndex = start + placeholder.length;
    field.onChange(text.slice(0, start) + placeholder + text.slice(end));
    inputRef.current.focus();
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setForcedSelection(selectionRef.current);
  };

  const chips = PLACEHOLDERS.map(placeholder => (
    <TouchableRipple
      key={placeholder}
      role="button"
      aria-label={`Insert ${placeholder} in ${label}`}
      borderless
      onPress={() => insertPlaceholder(placeholder)}
      style={[styles.chip, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="labelMedium" style={{ color: colors.primary }}>
        {placeholder}
      </Text>
    </TouchableRipple>
  ));

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        multiline
        control={control}
        name={name}
        label={label}
        selection={forcedSelection}
        onSelectionChange={trackSelection}
        onChange={releaseSelection}
        {...fieldProps}
      />
      <View style={styles.chips}>{chips}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minHeight: 44,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 12,
  },
});

export default TemplateField;
