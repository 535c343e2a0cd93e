import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import AddressFields from '../Address/AddressFields';
import SaveProfileButton from '../Address/SaveProfileButton';
import { useAddressForm } from '../Address/useAddressForm';
import FinishButton from './FinishButton';

const Onboarding = ({ navigation }) => {
  const form = useAddressForm({
    isZipRequired: true,
    onSaved: () => navigation.navigate('SuggestedPublishers'),
  });

  return (
    <Screen
      isRoot
      title="Find your officials"
      actions={<FinishButton variant="text">Skip</FinishButton>}
      footer={<SaveProfileButton form={form}>Continue</SaveProfileButton>}>
      <ScrollContent>
        <SecondaryText variant="bodyLarge">
          See who speaks for you in Congress.
        </SecondaryText>
        <AddressFields form={form} />
      </ScrollContent>
    </Screen>
  );
};

export default Onboarding;
