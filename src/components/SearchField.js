import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONTS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { useIsTextLarge } from './useIsTextLarge';

const DEBOUNCE_MS = 200;
const MAX_QUERY_LENGTH = 40;

/** Calls `onSearch`, a stable function, with the trimmed text once typing pauses. */
const SearchField = ({ label, onSearch }) => {
  const [text, setText] = useState('');
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}>
      <Icon name="magnify" color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isTextLarge ? 'Search' : label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {text ? (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => setText('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: 28,
  },
  input: {
    ...FONTS.regular,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchField;
