import VisibilityPicker from '../../components/VisibilityPicker';
import { useChangeVisibility } from '../../store/completions';
import { useToast } from '../../store/toast';

const EntryVisibility = ({ entry, disabled }) => {
  const changeVisibility = useChangeVisibility();
  const showToast = useToast();

  const saveVisibility = async visibility => {
    try {
      await changeVisibility([entry.id], visibility);
    } catch (error) {
      showToast({ message: error.message });
    }
  };

  return (
    <VisibilityPicker
      value={entry.visibility}
      onChange={saveVisibility}
      disabled={disabled}
    />
  );
};

export default EntryVisibility;
