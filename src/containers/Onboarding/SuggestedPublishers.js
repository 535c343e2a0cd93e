import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import PublisherRow from '../../components/PublisherRow';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import { useSuggestedPublishers } from '../../store/publishers';
import FinishButton from './FinishButton';

const Suggestions = ({ publishers }) =>
  publishers.length === 0 ? (
    <EmptyState
      icon="bullhorn-outline"
      title="No publishers yet"
      message="Organizations and officials appear in Discover once they are verified."
    />
  ) : (
    <>
      <SecondaryText variant="bodyLarge">
        They'll alert you when a call or a letter can change a vote. You can
        find more later in Discover.
      </SecondaryText>
      <Card hasRows>
        {publishers.map(publisher => (
          <PublisherRow key={publisher.id} publisher={publisher} />
        ))}
      </Card>
    </>
  );

const SuggestedPublishers = () => {
  const query = useSuggestedPublishers();
  return (
    <Screen
      title="Choose who to follow"
      footer={<FinishButton>Done</FinishButton>}>
      <ScrollContent>
        {query.data ? (
          <Suggestions publishers={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default SuggestedPublishers;
