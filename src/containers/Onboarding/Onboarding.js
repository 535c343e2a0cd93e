import AddressFields from '../../components/address/AddressFields';
import SaveProfileButton from '../../components/address/SaveProfileButton';
import { useAddressForm } from '../../components/address/useAddressForm';
import Screen from '../../components/Screen';
import FinishButton from './FinishButton';

const Onboarding = ({ navigation }) => {
  const form = useAddressForm({
    isZipRequired: true,
    onSaved: () => navigation.navigate('SuggestedPublishers'),
  });

  return (
    <Screen
      isRoot
      title="Get started"
      actions={<FinishButton variant="text">Skip</FinishButton>}
      footer={<SaveProfileButton form={form}>Continue</SaveProfileButton>}>
      <AddressFields
        form={form}
        introduction="Find out who speaks for you in Congress."
      />
    </Screen>
  );
};

export default Onboarding;
