import {
  buildGreeting,
  fillMarkers,
  findLetterLengthError,
  findMarkers,
  MAX_LETTER_LENGTH,
  measureLetter,
} from '@townbell/common/letters.js';
import { formatQuantity } from '@townbell/common/text.js';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import FieldFrame from '../../components/forms/FieldFrame';
import SecondaryText from '../../components/SecondaryText';
import { useUser } from '../../store/session';
import { FONTS } from '../../theme';

function describePersonalization(text, { user, officials }) {
  const markerHints = findMarkers(text).map(
    marker =>
      `We fill in ${marker} for each official, as in “${fillMarkers(marker, { user, official: officials[0] })}”.`,
  );
  if (markerHints.length > 0) {
    return markerHints.join(' ');
  }
  return officials.length > 1 && buildGreeting(text, officials[0])
    ? 'Each official gets their own copy, greeted by name.'
    : null;
}

/** The editable text, below the greeting that the first of `officials` will read. */
const BodyField = ({ control, officials, subject }) => {
  const user = useUser();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'body' });
  const body = field.value;
  const greeting = buildGreeting(body, officials[0]);
  const remainingCount =
    MAX_LETTER_LENGTH - measureLetter(body, { user, officials });
  const errorMessage =
    findLetterLengthError(body, { user, officials }) ??
    fieldState.error?.message;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: errorMessage ? colors.error : colors.outline,
  };

  return (
    <View style={styles.field}>
      {/* The messages go above the input, which can be taller than the screen. */}
      <FieldFrame
        label="Letter"
        errorMessage={errorMessage}
        hint={describePersonalization(`${body} ${subject}`, {
          user,
          officials,
        })}
      />
      <View style={[styles.frame, frameColors]}>
        {greeting && (
          <SecondaryText variant="bodyLarge">{greeting}</SecondaryText>
        )}
        <TextInput
          ref={field.ref}
          aria-label="Letter"
          multiline
          scrollEnabled={false}
          value={body}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={[styles.input, { color: colors.onSurface }]}
        />
        <SecondaryText variant="bodySmall" style={styles.count}>
          {`${formatQuantity(Math.abs(remainingCount), 'character')} ${remainingCount < 0 ? 'too many' : 'left'}`}
        </SecondaryText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: {
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: 12,
  },
  input: {
    ...FONTS.regular,
    minHeight: 168,
    padding: 0,
    fontSize: 16,
    lineHeight: 24,
    verticalAlign: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  count: { textAlign: 'right' },
});

export default BodyField;
