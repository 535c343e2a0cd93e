import { StyleSheet, View } from 'react-native';

import SectionHeading from './SectionHeading';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <SectionHeading>{title}</SectionHeading>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 8 },
});

export default Section;
