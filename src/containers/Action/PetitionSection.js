import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import ActionCount from '../../components/ActionCount';
import Card from '../../components/Card';
import PetitionProgress from '../../components/PetitionProgress';
import Pill from '../../components/Pill';
import Section from '../../components/Section';
import { hasSigned } from '../../utils/completions';

const PetitionSection = ({ action }) => (
  <Section title="The petition">
    <Card>
      <PetitionProgress action={action} />
      <View style={styles.status}>
        <ActionCount action={action} showsSignatures />
        {hasSigned(action) && (
          <Pill tone="done" icon="check">
            You signed
          </Pill>
        )}
      </View>
      <Text variant="bodyLarge" selectable>
        {action.petitionText}
      </Text>
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});

export default PetitionSection;
