import { ScrollView, StyleSheet, View } from 'react-native';

import SectionHeading from '../../components/SectionHeading';
import { SCREEN_MARGIN } from '../../theme';
import MostActiveCard from './MostActiveCard';

const MostActive = ({ actions }) => (
  <View style={styles.section}>
    <SectionHeading style={styles.heading}>Most active now</SectionHeading>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}>
      {actions.map(action => (
        <MostActiveCard key={action.id} action={action} />
      ))}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 12, paddingTop: 4, paddingBottom: 12 },
  heading: { paddingHorizontal: SCREEN_MARGIN },
  cards: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});

export default MostActive;
