import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {
  useDismissQueuedCompletion,
  useQueuedCompletions,
} from '../../store/completionQueue';
import { describeRefusal } from '../../utils/completions';

/** Explains each queued completion of an action that the server refused. */
const RefusalNotices = ({ actionId }) => {
  const dismissEntry = useDismissQueuedCompletion();
  return useQueuedCompletions()
    .filter(entry => entry.actionId === actionId && entry.refusal)
    .map(entry => (
      <Notice key={entry.id} tone="error" message={describeRefusal(entry)}>
        <Button variant="dangerText" onPress={() => dismissEntry(entry.id)}>
          Dismiss
        </Button>
      </Notice>
    ));
};

export default RefusalNotices;
