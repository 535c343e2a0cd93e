import { useUnsyncedCount } from '../store/completionQueue';
import { useIsOffline } from '../store/reachability';
import { useUser } from '../store/session';
import Button from './Button';
import Notice from './Notice';
import { useProfilePrompt } from './useProfilePrompt';

/** Asks for the name that completions queued offline need before they can sync. */
const MissingNameNotice = () => {
  const { displayName } = useUser();
  const unsyncedCount = useUnsyncedCount();
  const isOffline = useIsOffline();
  const requestProfile = useProfilePrompt();
  if (displayName || unsyncedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="urgent"
      icon="account-outline"
      message="What you did is saved on this phone. It will count once you're online and have added your name.">
      <Button
        variant="text"
        disabled={isOffline}
        onPress={() => requestProfile()}>
        Add my name
      </Button>
    </Notice>
  );
};

export default MissingNameNotice;
