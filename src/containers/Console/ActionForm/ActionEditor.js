import { DEFAULT_ACTION_CONTENT } from '@townbell/common/schemas/actions.js';

import QueryFallback from '../../../components/QueryFallback';
import Screen from '../../../components/Screen';
import { useAction } from '../../../store/actions';
import ActionForm from './ActionForm';

const SavedActionEditor = ({ actionId }) => {
  const query = useAction(actionId);
  return query.data ? (
    <ActionForm action={query.data} />
  ) : (
    <Screen title="Edit action">
      <QueryFallback query={query} />
    </Screen>
  );
};

const ActionEditor = ({ route }) => {
  const { actionId, publisherId } = route.params;
  return actionId ? (
    <SavedActionEditor actionId={actionId} />
  ) : (
    <ActionForm
      action={{ ...DEFAULT_ACTION_CONTENT, publisherId, state: 'draft' }}
    />
  );
};

export default ActionEditor;
