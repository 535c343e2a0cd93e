import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import { useAllActions } from '../../store/editorActions';
import EditorActionCard from './EditorActionCard';

const PublisherActions = ({ publisherId }) => {
  const query = useAllActions(publisherId);
  return (
    <QueryList
      hasCards
      query={query}
      renderItem={action => <EditorActionCard action={action} />}
      empty={
        <EmptyState
          icon="bullhorn-outline"
          title="No actions yet"
          message="Write your first call to action. It stays a draft until you publish it."
        />
      }
    />
  );
};

export default PublisherActions;
