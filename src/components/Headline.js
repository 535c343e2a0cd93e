import { Text } from 'react-native-paper';

// Above this, a word such as "Appropriations" is wider than a 320-point screen.
const MAX_FONT_SCALE = 1.6;

const Headline = props => (
  <Text
    role="heading"
    variant="headlineSmall"
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...props}
  />
);

export default Headline;
