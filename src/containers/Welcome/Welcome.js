import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BellMark from '../../components/BellMark';
import ScrollContent from '../../components/ScrollContent';
import { BRAND_COLORS } from '../../theme';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

// Keeps the form on the first screen.
const MAX_HERO_FONT_SCALE = 1.3;

const Welcome = () => {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeForm = recipient => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return (
    <>
      <StatusBar barStyle="light-content" />
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      <ScrollContent
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom },
        ]}>
        <View style={styles.hero}>
          <BellMark size={68} />
          <Text
            role="heading"
            variant="displaySmall"
            maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
            style={styles.name}>
            Townbell
          </Text>
          <Text
            variant="bodyLarge"
            maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
            style={styles.tagline}>
            {'Hear when it matters.\nReach Congress in two taps.'}
          </Text>
        </View>
        <View style={styles.form}>
          {isCodeSent ? (
            <CodeForm
              email={email}
              onChangeEmail={() => setIsCodeSent(false)}
            />
          ) : (
            <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
          )}
        </View>
      </ScrollContent>
    </>
  );
};

const styles = StyleSheet.create({
  statusBarFill: { backgroundColor: BRAND_COLORS.navy },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 40,
    backgroundColor: BRAND_COLORS.navy,
  },
  name: { color: BRAND_COLORS.onNavy },
  tagline: { color: BRAND_COLORS.onNavyMuted, fontSize: 18, lineHeight: 28 },
  form: { flexGrow: 1, gap: 16, paddingHorizontal: 24, paddingVertical: 28 },
});

export default Welcome;
