import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { useConfirmedMutation } from '../../store/confirmedMutation';
import { useIsOffline } from '../../store/reachability';
import { useVerifyApplication } from '../../store/verification';

const DecisionButtons = ({ publisher }) => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const verifyMutation = useVerifyApplication(publisher.id);
  const confirmAndVerify = useConfirmedMutation(verifyMutation);

  const verifyPublisher = () =>
    confirmAndVerify({
      question: {
        title: `Verify ${publisher.name}?`,
        message: `It will appear in Discover with a verified badge, and ${publisher.applicant.email} will be able to publish for it.`,
        confirmLabel: 'Verify',
      },
      successMessage: `${publisher.name} is verified`,
    });
  const openDeclineForm = () =>
    navigation.navigate('AdminDeclineApplication', {
      publisherId: publisher.id,
      publisherName: publisher.name,
    });

  return (
    <ButtonRow>
      <Button variant="tonal" disabled={isOffline} onPress={openDeclineForm}>
        Decline
      </Button>
      <Button
        icon="check-decagram"
        disabled={isOffline}
        isLoading={verifyMutation.isPending}
        onPress={verifyPublisher}>
        Verify
      </Button>
    </ButtonRow>
  );
};

export default DecisionButtons;
