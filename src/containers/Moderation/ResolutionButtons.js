import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { useConfirmation } from '../../store/confirmation';
import { useIsOffline } from '../../store/reachability';
import { useResolutionMutation } from '../../store/reports';

const SANCTIONS = {
  action: {
    operation: 'remove',
    label: 'Remove',
    effect: 'It will leave every feed, and nobody can act on it.',
  },
  event: {
    operation: 'remove',
    label: 'Remove',
    effect:
      'It will leave every list. If it is still to come, everyone who RSVPed will be notified.',
  },
  user: {
    operation: 'suspend',
    label: 'Suspend',
    effect:
      'They will be signed out for good, lose their RSVPs and leave every feed.',
  },
};

const ResolutionButtons = ({ report }) => {
  const { operation, label, effect } = SANCTIONS[report.targetType];
  const dismissal = useResolutionMutation(report.id, 'dismiss');
  const sanction = useResolutionMutation(report.id, operation);
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();

  const confirmDismissal = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Dismiss this report?',
      message: 'It will leave the queue, and nothing else will change.',
      confirmLabel: 'Dismiss',
    });
    if (isConfirmed) {
      dismissal.mutate();
    }
  };

  const confirmSanction = async () => {
    const isConfirmed = await requestConfirmation({
      title: `${label} “${report.target.name}”?`,
      message: `${effect} This can't be undone.`,
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) {
      sanction.mutate();
    }
  };

  return (
    <ButtonRow>
      <Button
        variant="tonal"
        disabled={isOffline || sanction.isPending}
        isLoading={dismissal.isPending}
        onPress={confirmDismissal}>
        Dismiss
      </Button>
      <Button
        variant="dangerText"
        disabled={isOffline || dismissal.isPending}
        isLoading={sanction.isPending}
        onPress={confirmSanction}>
        {label}
      </Button>
    </ButtonRow>
  );
};

export default ResolutionButtons;
