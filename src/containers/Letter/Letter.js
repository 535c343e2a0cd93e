import { formatQuantity } from '@townbell/common/text.js';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useAction } from '../../store/actions';
import { useCompletionToast } from '../../store/completionToast';
import { useUser } from '../../store/session';
import { useTargets } from '../../store/targets';
import { METHOD_LABELS } from '../../utils/labels';
import { closeScreenIfFocused } from '../../utils/navigation';
import LetterForm from './LetterForm';

const TITLES = { email: 'Write an email', fax: 'Write a fax' };

const LoadedLetter = ({ action, params, navigation }) => {
  const { method, visibility, officialId } = params;
  const user = useUser();
  const { targets, delegationQuery } = useTargets(action);
  const showCompletionToast = useCompletionToast();

  const finishLetter = (letters, chosenVisibility) => {
    closeScreenIfFocused(navigation);
    showCompletionToast({
      message: `${METHOD_LABELS[method].name} on its way to ${formatQuantity(letters.length, 'official')}`,
      completionIds: letters.map(({ completionId }) => completionId),
      visibility: chosenVisibility,
    });
  };

  if (targets.length === 0 && !delegationQuery.data) {
    return (
      <Screen title={TITLES[method]}>
        <QueryFallback query={delegationQuery} />
      </Screen>
    );
  }
  if (!user.displayName || !user.zip || targets.length === 0) {
    return (
      <Screen title={TITLES[method]}>
        <EmptyState
          icon="home-outline"
          title="Add your name and address"
          message="We use them to find your officials and to sign your letter.">
          <Button onPress={() => navigation.navigate('Address')}>
            Add name and address
          </Button>
        </EmptyState>
      </Screen>
    );
  }
  return (
    <LetterForm
      title={TITLES[method]}
      action={action}
      method={method}
      visibility={visibility}
      officialId={officialId}
      targets={targets}
      onSent={finishLetter}
    />
  );
};

/** Params: `actionId`, `method`, `visibility`, and `officialId` to preselect only one. */
const Letter = ({ route, navigation }) => {
  const { actionId, method } = route.params;
  const query = useAction(actionId);
  if (!query.data) {
    return (
      <Screen title={TITLES[method]}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <LoadedLetter
      action={query.data}
      params={route.params}
      navigation={navigation}
    />
  );
};

export default Letter;
