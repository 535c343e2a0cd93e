import { formatQuantity } from '@townbell/common/text.js';

import Row from '../../components/Row';
import { useUnsyncedCount } from '../../store/completionQueue';
import { useConfirmation } from '../../store/confirmation';
import { useSessionActions } from '../../store/session';

function describeLoss(unsyncedCount) {
  if (unsyncedCount === 0) {
    return 'Saved feeds and drafts will be removed from this phone.';
  }
  const subject = formatQuantity(
    unsyncedCount,
    "action you took hasn't",
    "actions you took haven't",
  );
  return `${subject} synced yet and will be lost, along with saved feeds and drafts. Go online first to keep your history complete.`;
}

const SignOutRow = () => {
  const requestConfirmation = useConfirmation();
  const { signOut } = useSessionActions();
  const unsyncedCount = useUnsyncedCount();

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: describeLoss(unsyncedCount),
      isDestructive: unsyncedCount > 0,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      signOut();
    }
  };

  return <Row title="Sign out" icon="logout" onPress={confirmSignOut} />;
};

export default SignOutRow;
