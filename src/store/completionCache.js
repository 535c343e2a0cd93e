import { refreshAction, updateCachedAction } from './actions';
import { restartQueries } from './queryRestart';

/** Shows Completions that the server returned on every card, the detail and the history. */
export function cacheCompletions(queryClient, completions) {
  for (const completion of completions) {
    updateCachedAction(queryClient, completion.actionId, action => ({
      ...action,
      myCompletions: [
        ...action.myCompletions.filter(({ id }) => id !== completion.id),
        completion,
      ],
    }));
  }
  new Set(completions.map(({ actionId }) => actionId)).forEach(actionId =>
    refreshAction(queryClient, actionId),
  );
  restartQueries(queryClient, ['history']);
}
