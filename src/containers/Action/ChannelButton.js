import Button from '../../components/Button';
import { useToast } from '../../store/toast';

/** Starts a method, or says that it is already done. `option` is from listChannelOptions. */
const ChannelButton = ({ option, isPrimary = false, participation }) => {
  const { channel, label, icon, isDone } = option;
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
      variant={isPrimary && !isDone ? 'primary' : 'tonal'}
      icon={icon}
      isCompact={!isPrimary}
      disabled={participation.isChannelDisabled(channel)}
      onPress={
        isDone ? explainRepeat : () => participation.startChannel(channel)
      }>
      {label}
    </Button>
  );
};

export default ChannelButton;
