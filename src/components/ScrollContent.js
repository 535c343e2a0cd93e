import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_MARGIN } from '../theme';

// Keeps the focused field and its error above a footer that rides on the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** The scrolling body of a screen or form. */
const ScrollContent = props => (
  <KeyboardAwareScrollView
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 24,
  },
});

export default ScrollContent;
