import Button from '../../components/Button';
import { useIsOffline } from '../../store/reachability';
import { useUpdateProfile } from '../../store/session';
import { useToast } from '../../store/toast';

/** Ends onboarding. Routes then replaces these screens with the tabs. */
const FinishButton = props => {
  const profileMutation = useUpdateProfile();
  const isOffline = useIsOffline();
  const showToast = useToast();

  const finishOnboarding = () =>
    profileMutation.mutate(
      { isOnboarded: true },
      { onError: error => showToast({ message: error.message }) },
    );

  return (
    <Button
      disabled={isOffline}
      isLoading={profileMutation.isPending}
      onPress={finishOnboarding}
      {...props}
    />
  );
};

export default FinishButton;
