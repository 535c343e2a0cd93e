import { useNavigation } from '@react-navigation/native';

import OverflowMenu from '../../components/OverflowMenu';
import { useEditorActions } from './useEditorActions';

function listEditorItems(actions, phase) {
  return [
    ['draft', 'published'].includes(phase) && {
      title: 'Edit',
      icon: 'pencil-outline',
      onPress: actions.editEvent,
    },
    {
      title: 'Duplicate',
      icon: 'content-copy',
      onPress: actions.duplicateEvent,
    },
    phase === 'published' && {
      title: 'Cancel event',
      icon: 'calendar-remove-outline',
      onPress: actions.cancelEvent,
    },
    phase === 'draft' && {
      title: 'Delete draft',
      icon: 'delete-outline',
      onPress: actions.deleteDraft,
    },
  ].filter(Boolean);
}

const EventMenu = ({ event, phase }) => {
  const navigation = useNavigation();
  const editorActions = useEditorActions(event.id);
  const reportItem = {
    title: 'Report',
    icon: 'flag-outline',
    onPress: () =>
      navigation.navigate('Report', {
        targetType: 'event',
        targetId: event.id,
        name: event.title,
      }),
  };

  return (
    <OverflowMenu
      items={
        event.isEditor ? listEditorItems(editorActions, phase) : [reportItem]
      }
    />
  );
};

export default EventMenu;
