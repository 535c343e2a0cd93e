import { countFreeSeats } from '@townbell/common/events.js';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import SecondaryText from '../../components/SecondaryText';
import { useConfirmation } from '../../store/confirmation';
import { useSaveRsvp } from '../../store/eventMutations';
import { useIsOffline } from '../../store/reachability';
import { useUser } from '../../store/session';
import { useToast } from '../../store/toast';

const RESULT_MESSAGES = {
  going: 'See you there',
  maybe: 'Saved as Maybe',
  waitlist: 'This event is full, so you joined the waitlist',
  cancelled: 'RSVP cancelled',
};

// By current status, on a full event: there the change cannot be undone.
const FULL_EVENT_QUESTIONS = {
  going: {
    title: 'Give up your spot?',
    message: 'This event is full, so you may not get it back.',
    confirmLabel: 'Give it up',
    cancelLabel: 'Keep it',
    isDestructive: true,
  },
  waitlist: {
    title: 'Leave the waitlist?',
    message: "If you join again, you'll be at the end of it.",
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    isDestructive: true,
  },
};

const RsvpButtons = ({ event }) => {
  const { visibilityDefault } = useUser();
  const { mutate, isPending, variables } = useSaveRsvp(event.id);
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const currentStatus = event.myRsvp?.status ?? null;
  const isFull = countFreeSeats(event) === 0;

  const sendRsvp = async status => {
    const question = isFull && FULL_EVENT_QUESTIONS[currentStatus];
    if (!question || (await requestConfirmation(question))) {
      mutate(status, {
        onSuccess: rsvp => showToast({ message: RESULT_MESSAGES[rsvp.status] }),
      });
    }
  };

  const getButtonProps = status => ({
    isLoading: isPending && variables === status,
    disabled: isOffline || (isPending && variables !== status),
    onPress: () => sendRsvp(status),
  });

  return (
    <>
      <SecondaryText variant="bodySmall" style={styles.audience}>
        {visibilityDefault === 'private'
          ? 'Your RSVP is visible only to you'
          : 'Your RSVP is visible only to friends'}
      </SecondaryText>
      {(currentStatus === null || currentStatus === 'maybe') && (
        <Button
          icon={isFull ? 'timer-sand' : 'check'}
          {...getButtonProps('going')}>
          {isFull ? 'Join waitlist' : 'Going'}
        </Button>
      )}
      <ButtonRow>
        {currentStatus !== 'maybe' && (
          <Button variant="tonal" {...getButtonProps('maybe')}>
            {currentStatus ? 'Change to Maybe' : 'Maybe'}
          </Button>
        )}
        {currentStatus && (
          <Button variant="tonal" {...getButtonProps('cancelled')}>
            Cancel RSVP
          </Button>
        )}
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  audience: { textAlign: 'center' },
});

export default RsvpButtons;
