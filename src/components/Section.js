import { StyleSheet, View } from 'react-native';

import SecondaryText from './SecondaryText';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <SecondaryText variant="titleSmall" role="heading">
      {title}
    </SecondaryText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 8 },
});

export default Section;
