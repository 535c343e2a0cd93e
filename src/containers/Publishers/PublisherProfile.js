import ActionCard from '../../components/ActionCard';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useOpenActions, usePublisher } from '../../store/publishers';
import ProfileHeader from './ProfileHeader';

const PublisherProfile = ({ route }) => {
  const { publisherId } = route.params;
  const publisherQuery = usePublisher(publisherId);
  const actionsQuery = useOpenActions(publisherId);
  const publisher = publisherQuery.data;

  return (
    <Screen>
      {publisher ? (
        <QueryList
          hasCards
          query={actionsQuery}
          header={<ProfileHeader publisher={publisher} />}
          renderItem={action => <ActionCard action={action} />}
          empty={
            <EmptyState
              icon="bullhorn-outline"
              title="Nothing active right now"
              message={
                publisher.isFollowing
                  ? 'Their next call to action will appear in For You.'
                  : 'Follow them to get their next call to action.'
              }
            />
          }
        />
      ) : (
        <QueryFallback query={publisherQuery} />
      )}
    </Screen>
  );
};

export default PublisherProfile;
