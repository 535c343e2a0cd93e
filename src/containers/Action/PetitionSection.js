import { Text } from 'react-native-paper';

import ActionCount from '../../components/ActionCount';
import Card from '../../components/Card';
import PetitionProgress from '../../components/PetitionProgress';
import Pill from '../../components/Pill';
import Section from '../../components/Section';
import SplitRow from '../../components/SplitRow';
import { hasSigned } from '../../utils/completions';

const PetitionSection = ({ action }) => (
  <Section title="The petition">
    <Card>
      <PetitionProgress action={action} />
      <SplitRow>
        <ActionCount action={action} showsSignatures />
        {hasSigned(action) && (
          <Pill tone="done" icon="check">
            You signed
          </Pill>
        )}
      </SplitRow>
      <Text variant="bodyLarge" selectable>
        {action.petitionText}
      </Text>
    </Card>
  </Section>
);

export default PetitionSection;
