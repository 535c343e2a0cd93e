import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useAction } from '../../store/actions';
import ActionDetail from './ActionDetail';

const Action = ({ route }) => {
  const query = useAction(route.params.actionId);
  return query.data ? (
    <ActionDetail key={query.data.id} action={query.data} />
  ) : (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
};

export default Action;
