import { useAtom } from 'jotai';

import { confirmationAtom } from '../store/confirmation';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import SecondaryText from './SecondaryText';

const ConfirmationDialog = () => {
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = confirmation;

  const submitAnswer = isConfirmed => {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  };

  const footer = (
    <ButtonRow>
      <Button variant="tonal" onPress={() => submitAnswer(false)}>
        {cancelLabel}
      </Button>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => submitAnswer(true)}>
        {confirmLabel}
      </Button>
    </ButtonRow>
  );

  return (
    <Dialog title={title} footer={footer} onClose={() => submitAnswer(false)}>
      <SecondaryText variant="bodyLarge">{message}</SecondaryText>
    </Dialog>
  );
};

export default ConfirmationDialog;
