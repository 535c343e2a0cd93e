import { useNavigation } from '@react-navigation/native';

import { useConfirmedMutation } from '../../store/confirmedMutation';
import {
  useCloseAction,
  useDeleteDraft,
  useDuplicateAction,
} from '../../store/editorActions';
import { navigateIfFocused } from '../../utils/navigation';

const COMMAND_NAMES_BY_STATE = {
  draft: ['edit', 'duplicate', 'delete'],
  published: ['results', 'edit', 'view', 'duplicate', 'close'],
  closed: ['results', 'view', 'duplicate'],
  removed: [],
};

const CLOSE_QUESTION = {
  title: 'Close this action?',
  message:
    "Nobody will be able to act on it. It can't be reopened, but you can duplicate it.",
  confirmLabel: 'Close action',
  isDestructive: true,
};

const DELETE_QUESTION = {
  title: 'Delete this draft?',
  message: "This can't be undone.",
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Lists `{ title, icon, onPress }` for what an editor can do in `state`, most used first. */
export function useActionCommands({ id: actionId, publisherId }, state) {
  const navigation = useNavigation();
  const createDuplicate = useConfirmedMutation(useDuplicateAction());
  const confirmAndClose = useConfirmedMutation(useCloseAction());
  const confirmAndDelete = useConfirmedMutation(useDeleteDraft());

  const openEditor = id =>
    navigateIfFocused(navigation, 'ActionEditor', {
      publisherId,
      actionId: id,
    });
  const duplicateAction = () =>
    createDuplicate({
      variables: actionId,
      successMessage: 'Copied to a new draft',
      onSuccess: draft => openEditor(draft.id),
    });
  const closeAction = () =>
    confirmAndClose({
      question: CLOSE_QUESTION,
      variables: actionId,
      successMessage: 'Action closed',
    });
  const deleteDraft = () =>
    confirmAndDelete({
      question: DELETE_QUESTION,
      variables: actionId,
      successMessage: 'Draft deleted',
    });

  const commands = {
    results: {
      title: 'Results',
      icon: 'chart-line',
      onPress: () => navigation.navigate('ActionResults', { actionId }),
    },
    edit: {
      title: 'Edit',
      icon: 'pencil-outline',
      onPress: () => openEditor(actionId),
    },
    view: {
      title: 'View as a follower',
      icon: 'eye-outline',
      onPress: () => navigation.navigate('Action', { actionId }),
    },
    duplicate: {
      title: 'Duplicate',
      icon: 'content-copy',
      onPress: duplicateAction,
    },
    close: { title: 'Close', icon: 'lock-outline', onPress: closeAction },
    delete: {
      title: 'Delete draft',
      icon: 'delete-outline',
      onPress: deleteDraft,
    },
  };
  return COMMAND_NAMES_BY_STATE[state].map(name => commands[name]);
}
