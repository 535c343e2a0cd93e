import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import SecondaryText from '../../components/SecondaryText';
import VisibilityPicker from '../../components/VisibilityPicker';
import { useToast } from '../../store/toast';
import { listChannelButtons } from './channelButtons';

const ChannelButton = ({ button, variant, participation }) => {
  const { channel, label, icon, isDone } = button;
  const showToast = useToast();

  const explainRepeat = () =>
    showToast({
      message:
        channel === 'call'
          ? 'Already done. You can call again tomorrow.'
          : 'Already done',
    });

  return (
    <Button
      variant={isDone ? 'tonal' : variant}
      icon={icon}
      accessibilityHint={isDone ? 'Already done' : undefined}
      disabled={participation.isChannelDisabled(channel)}
      onPress={
        isDone ? explainRepeat : () => participation.startChannel(channel)
      }>
      {label}
    </Button>
  );
};

const ActionFooter = ({ participation }) => {
  const { state, visibility, setVisibility } = participation;
  const [mainButton, ...otherButtons] = listChannelButtons(participation);
  if (!mainButton) {
    return (
      <SecondaryText style={styles.message}>
        No way to take part is available right now.
      </SecondaryText>
    );
  }

  return (
    <>
      {state === 'published' && (
        <VisibilityPicker
          value={visibility}
          onChange={setVisibility}
          style={styles.picker}
        />
      )}
      {state === 'closed' && (
        <SecondaryText style={styles.message}>
          This action has ended.
        </SecondaryText>
      )}
      <ChannelButton
        button={mainButton}
        variant="primary"
        participation={participation}
      />
      {otherButtons.length > 0 && (
        <ButtonRow>
          {otherButtons.map(button => (
            <ChannelButton
              key={button.channel}
              button={button}
              variant="tonal"
              participation={participation}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  // The picker's touch area supplies the spacing around it.
  picker: { marginTop: -12, marginBottom: -8 },
});

export default ActionFooter;
