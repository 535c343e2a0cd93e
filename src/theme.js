import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 48;

// Each weight is its own family, named as its file and PostScript name. Android
// would synthesize a second bold on top of it if fontWeight were also raised.
export const FONTS = {
  regular: { fontFamily: 'PublicSans-Regular', fontWeight: 'normal' },
  semiBold: { fontFamily: 'PublicSans-SemiBold', fontWeight: 'normal' },
  bold: { fontFamily: 'PublicSans-Bold', fontWeight: 'normal' },
};

export const BRAND_COLORS = {
  navy: '#16335B',
  brass: '#F2B544',
  onNavy: '#FFFFFF',
  onNavyMuted: '#DCE6F5',
};

export const AVATAR_COLORS = {
  fills: ['#1F6F6B', '#6B3FA0', '#9A3B26', '#2B5A9E', '#7A5410', '#8F2F5B'],
  neutralFill: '#4A5568',
  text: '#FFFFFF',
};

const LIGHT_PALETTE = {
  primary: '#16335B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCE6F5',
  onPrimaryContainer: '#16335B',
  inversePrimary: '#A9C7F5',
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceVariant: '#EFEBE3',
  onSurface: '#181C22',
  onSurfaceVariant: '#555B66',
  surfaceDisabled: '#E9E6E0',
  onSurfaceDisabled: '#7A7F88',
  inverseSurface: '#181C22',
  inverseOnSurface: '#F4F5F8',
  outline: '#737985',
  outlineVariant: '#E4DFD5',
  urgent: '#6B4300',
  urgentContainer: '#FCE9BF',
  done: '#1E6B41',
  doneContainer: '#DDF1E4',
  error: '#A8261C',
  onError: '#FFFFFF',
  errorContainer: '#FBE2DE',
  script: '#FFF5DC',
  backdrop: 'rgba(16, 21, 29, 0.55)',
};

const DARK_PALETTE = {
  primary: '#A9C7F5',
  onPrimary: '#0B1F3A',
  primaryContainer: '#233B5E',
  onPrimaryContainer: '#DCE6F5',
  inversePrimary: '#16335B',
  background: '#10151D',
  surface: '#1A212C',
  surfaceVariant: '#262E3B',
  onSurface: '#E7EAF0',
  onSurfaceVariant: '#A8B0BC',
  surfaceDisabled: '#262D38',
  onSurfaceDisabled: '#7E8794',
  inverseSurface: '#E7EAF0',
  inverseOnSurface: '#181C22',
  outline: '#7E8794',
  outlineVariant: '#2C3542',
  urgent: '#F2B544',
  urgentContainer: '#3D2E0A',
  done: '#8FD9AB',
  doneContainer: '#143523',
  error: '#FFB4AB',
  onError: '#4A0F0A',
  errorContainer: '#4A1B17',
  script: '#2B2515',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

function createTextStyle(font, fontSize, lineHeight) {
  return { ...font, fontSize, lineHeight, letterSpacing: 0 };
}

const textVariants = configureFonts({
  config: {
    default: FONTS.regular,
    displayLarge: createTextStyle(FONTS.regular, 52, 60),
    displayMedium: createTextStyle(FONTS.bold, 44, 52),
    displaySmall: createTextStyle(FONTS.bold, 40, 48),
    headlineLarge: createTextStyle(FONTS.bold, 32, 40),
    headlineMedium: createTextStyle(FONTS.bold, 28, 36),
    headlineSmall: createTextStyle(FONTS.bold, 22, 28),
    titleLarge: createTextStyle(FONTS.bold, 18, 24),
    titleMedium: createTextStyle(FONTS.bold, 16, 22),
    titleSmall: createTextStyle(FONTS.semiBold, 14, 20),
    bodyLarge: createTextStyle(FONTS.regular, 16, 24),
    bodyMedium: createTextStyle(FONTS.regular, 14, 20),
    bodySmall: createTextStyle(FONTS.regular, 13, 18),
    labelLarge: createTextStyle(FONTS.bold, 15, 20),
    labelMedium: createTextStyle(FONTS.semiBold, 13, 18),
    labelSmall: createTextStyle(FONTS.semiBold, 11, 16),
  },
});

/** Joins Paper's theme with React Navigation's, so both take the same object. */
function createTheme(paperTheme, navigationTheme, palette) {
  const { surface, onSurface } = palette;
  return {
    ...paperTheme,
    ...navigationTheme,
    fonts: {
      ...textVariants,
      regular: FONTS.regular,
      medium: FONTS.semiBold,
      bold: FONTS.bold,
      heavy: FONTS.bold,
    },
    colors: {
      ...paperTheme.colors,
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.urgent,
      onTertiary: palette.urgentContainer,
      tertiaryContainer: palette.urgentContainer,
      onTertiaryContainer: palette.urgent,
      onErrorContainer: palette.error,
      onBackground: onSurface,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
      card: surface,
      text: onSurface,
      border: palette.outlineVariant,
      notification: palette.error,
    },
  };
}

const lightTheme = createTheme(MD3LightTheme, DefaultTheme, LIGHT_PALETTE);
const darkTheme = createTheme(MD3DarkTheme, DarkTheme, DARK_PALETTE);

export function useSystemTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns the text and fill for tone neutral, info, urgent, done or error. */
export function getToneColors({ colors }, tone) {
  return {
    neutral: {
      color: colors.onSurfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    info: {
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    },
    urgent: { color: colors.urgent, backgroundColor: colors.urgentContainer },
    done: { color: colors.done, backgroundColor: colors.doneContainer },
    error: { color: colors.error, backgroundColor: colors.errorContainer },
  }[tone];
}
