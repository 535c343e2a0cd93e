import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import Screen from '../../components/Screen';
import { useToast } from '../../store/toast';
import { closeScreenIfFocused } from '../../utils/navigation';
import AddressFields from './AddressFields';
import SaveProfileButton from './SaveProfileButton';
import { useAddressForm } from './useAddressForm';

const Address = ({ navigation }) => {
  const showToast = useToast();
  const form = useAddressForm({
    isZipRequired: false,
    onSaved() {
      closeScreenIfFocused(navigation);
      showToast({ message: 'Name and address saved' });
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      title="Name and address"
      footer={<SaveProfileButton form={form}>Save</SaveProfileButton>}>
      <AddressFields form={form} />
    </Screen>
  );
};

export default Address;
