import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScrollContent from '../../components/ScrollContent';
import { useConfirmedMutation } from '../../store/confirmedMutation';
import { useDeleteApplication } from '../../store/ownPublishers';
import { useIsOffline } from '../../store/reachability';
import { formatDate } from '../../utils/dates';

const DeleteButton = ({ application }) => {
  const isOffline = useIsOffline();
  const confirmAndDelete = useConfirmedMutation(useDeleteApplication());
  const deleteApplication = () =>
    confirmAndDelete({
      question: {
        title: 'Delete this application?',
        message: `You can apply for ${application.name} again at any time.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      variables: application.id,
      successMessage: 'Application deleted',
    });

  return (
    <Button
      variant="dangerText"
      disabled={isOffline}
      onPress={deleteApplication}>
      Delete application
    </Button>
  );
};

const ApplicationStatus = ({ application }) => {
  const navigation = useNavigation();
  const openApplicationForm = () =>
    navigation.navigate('PublisherApplication', { previousId: application.id });

  return (
    <ScrollContent>
      {application.status === 'pending' ? (
        <EmptyState
          icon="clock-outline"
          title="Waiting for an admin"
          message={`You applied on ${formatDate(application.createdAt)}. We'll notify you of the decision.`}>
          <DeleteButton application={application} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="close-circle-outline"
          title="We couldn't verify this publisher"
          message={application.declineReason}>
          <Button onPress={openApplicationForm}>Edit and apply again</Button>
          <DeleteButton application={application} />
        </EmptyState>
      )}
    </ScrollContent>
  );
};

export default ApplicationStatus;
