import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { useIsOffline } from '../../store/reachability';
import { useEventCommands } from './useEventCommands';

const DraftButtons = ({ event }) => {
  const { editEvent, publishEvent, isPending } = useEventCommands(event.id);
  const isOffline = useIsOffline();
  return (
    <ButtonRow>
      <Button variant="tonal" icon="pencil-outline" onPress={editEvent}>
        Edit
      </Button>
      <Button disabled={isOffline} isLoading={isPending} onPress={publishEvent}>
        Publish
      </Button>
    </ButtonRow>
  );
};

export default DraftButtons;
