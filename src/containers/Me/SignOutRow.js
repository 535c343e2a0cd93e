import Row from '../../components/Row';
import { useConfirmation } from '../../store/confirmation';
import { useSessionActions } from '../../store/session';

const SignOutRow = () => {
  const requestConfirmation = useConfirmation();
  const { signOut } = useSessionActions();

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Saved feeds and drafts will be removed from this phone.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      signOut();
    }
  };

  return <Row title="Sign out" icon="logout" onPress={confirmSignOut} />;
};

export default SignOutRow;
