import { useNavigation } from '@react-navigation/native';

import OverflowMenu from '../../components/OverflowMenu';
import { buildReportMenuItem } from '../../utils/reportMenuItem';
import { useEventCommands } from './useEventCommands';

function listEditorItems(commands, phase) {
  return [
    ['draft', 'published'].includes(phase) && {
      title: 'Edit',
      icon: 'pencil-outline',
      onPress: commands.editEvent,
    },
    {
      title: 'Duplicate',
      icon: 'content-copy',
      onPress: commands.duplicateEvent,
    },
    phase === 'published' && {
      title: 'Cancel event',
      icon: 'calendar-remove-outline',
      onPress: commands.cancelEvent,
    },
    phase === 'draft' && {
      title: 'Delete draft',
      icon: 'delete-outline',
      onPress: commands.deleteDraft,
    },
  ].filter(Boolean);
}

const EventMenu = ({ event, phase }) => {
  const navigation = useNavigation();
  const commands = useEventCommands(event.id);
  const reportItem = buildReportMenuItem(navigation, {
    targetType: 'event',
    targetId: event.id,
    name: event.title,
  });

  return (
    <OverflowMenu
      items={event.isEditor ? listEditorItems(commands, phase) : [reportItem]}
    />
  );
};

export default EventMenu;
