import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import TextField from '../forms/TextField';
import InlineQueryFallback from '../InlineQueryFallback';
import ScrollContent from '../ScrollContent';
import SecondaryText from '../SecondaryText';
import DistrictFields from './DistrictFields';
import NameField from './NameField';

// Leaves the ZIP field on screen above its result.
const RESULT_TOP_MARGIN = 100;

/** The scrolling body of a screen whose `form` comes from useAddressForm. */
const AddressFields = ({ form, introduction }) => {
  const { control, zip, lookupQuery, isLookupPending, isSeatSaved } = form;
  const scrollRef = useRef(null);
  const zipInputRef = useRef(null);
  const resultHeightRef = useRef(0);

  // The result and its errors appear under the keyboard, or below a small screen.
  const revealResult = ({ nativeEvent: { layout } }) => {
    const hasGrown = layout.height > resultHeightRef.current;
    resultHeightRef.current = layout.height;
    if (hasGrown && !isSeatSaved && !isLookupPending) {
      zipInputRef.current?.blur();
      scrollRef.current?.scrollTo({ y: layout.y - RESULT_TOP_MARGIN });
    }
  };

  const getNextFieldProps = name => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });

  return (
    <ScrollContent ref={scrollRef}>
      {introduction && (
        <SecondaryText variant="bodyLarge">{introduction}</SecondaryText>
      )}
      <NameField control={control} {...getNextFieldProps('street')} />
      <TextField
        control={control}
        name="street"
        label="Street address (optional)"
        hint="Goes only in your letters, so offices know you're a constituent."
        autoComplete="street-address"
        autoCapitalize="words"
        {...getNextFieldProps('zip')}
      />
      <TextField
        ref={zipInputRef}
        control={control}
        name="zip"
        label="ZIP code"
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <View style={styles.result} onLayout={revealResult}>
        {isLookupPending && <InlineQueryFallback query={lookupQuery} />}
        {zip !== null && !isLookupPending && (
          <DistrictFields
            key={zip}
            form={form}
            candidates={lookupQuery.data.items}
          />
        )}
      </View>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  result: { gap: 16 },
});

export default AddressFields;
