import AddressFields from '../../components/address/AddressFields';
import SaveProfileButton from '../../components/address/SaveProfileButton';
import { useAddressForm } from '../../components/address/useAddressForm';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import Screen from '../../components/Screen';
import { useToast } from '../../store/toast';
import { closeScreenIfFocused } from '../../utils/navigation';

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
