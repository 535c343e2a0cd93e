import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { useConfirmedMutation } from '../../store/confirmedMutation';
import { useIsOffline } from '../../store/reachability';
import { useResolveReport } from '../../store/reports';

const SANCTIONS = {
  action: {
    operation: 'remove',
    title: 'Remove this action?',
    label: 'Remove',
    successMessage: 'Removed from Townbell',
    effect: 'It will leave every feed, and nobody can act on it.',
  },
  event: {
    operation: 'remove',
    title: 'Remove this event?',
    label: 'Remove',
    successMessage: 'Removed from Townbell',
    effect:
      'It will leave every list. If it is still to come, everyone who RSVPed will be notified.',
  },
  user: {
    operation: 'suspend',
    title: 'Suspend this person?',
    label: 'Suspend',
    successMessage: 'Account suspended',
    effect:
      'They will be signed out for good, lose their RSVPs and leave every feed.',
  },
};

const ResolutionButtons = ({ report }) => {
  const { operation, title, label, effect, successMessage } =
    SANCTIONS[report.targetType];
  const mutation = useResolveReport(report.id);
  const confirmAndMutate = useConfirmedMutation(mutation);
  const isDisabled = useIsOffline() || mutation.isPending;

  const confirmDismissal = () =>
    confirmAndMutate({
      question: {
        title: 'Dismiss this report?',
        message: 'It will leave the queue, and nothing else will change.',
        confirmLabel: 'Dismiss',
      },
      variables: 'dismiss',
      successMessage: 'Report dismissed',
    });

  const confirmSanction = () =>
    confirmAndMutate({
      question: {
        title,
        message: `“${report.target.name}”\n\n${effect} This can't be undone.`,
        confirmLabel: label,
        isDestructive: true,
      },
      variables: operation,
      successMessage,
    });

  return (
    <ButtonRow>
      <Button variant="tonal" disabled={isDisabled} onPress={confirmDismissal}>
        Dismiss
      </Button>
      <Button
        variant="dangerText"
        disabled={isDisabled}
        onPress={confirmSanction}>
        {label}
      </Button>
    </ButtonRow>
  );
};

export default ResolutionButtons;
