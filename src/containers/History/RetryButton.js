import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useRetryLetter } from '../../store/letters';
import { useIsOffline } from '../../store/reachability';

const RetryButton = ({ completionId, variant }) => {
  const retry = useRetryLetter(completionId);
  const isOffline = useIsOffline();
  return (
    <>
      {retry.error && <Notice tone="error" message={retry.error.message} />}
      <Button
        variant={variant}
        icon="refresh"
        disabled={isOffline}
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}>
        Try again
      </Button>
    </>
  );
};

export default RetryButton;
