import Screen from '../../components/Screen';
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
