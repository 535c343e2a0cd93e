import Card from '../../components/Card';
import Notice from '../../components/Notice';
import PublisherSummary from '../../components/PublisherSummary';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import WebsiteRow from '../../components/WebsiteRow';
import { usePublisherForAdmin } from '../../store/verification';
import AccountRow from './AccountRow';
import AddEditorForm from './AddEditorForm';
import DecisionButtons from './DecisionButtons';
import DomainList from './DomainList';
import DomainRequest from './DomainRequest';
import EditorList from './EditorList';

const ReviewDetails = ({ publisher }) => (
  <ScrollContent>
    {publisher.status === 'declined' && (
      <Notice
        message={`This application was declined. ${publisher.declineReason ?? ''}`}
      />
    )}
    {publisher.isNameTaken && (
      <Notice
        tone="urgent"
        icon="alert-outline"
        message="Another verified publisher has this name. If this is its staff, add them there as editors instead."
      />
    )}
    <PublisherSummary publisher={publisher} />
    {publisher.website && (
      <Card hasRows>
        <WebsiteRow url={publisher.website} />
      </Card>
    )}
    {publisher.applicant && (
      <Section title="Applicant">
        <Card hasRows>
          <AccountRow user={publisher.applicant} />
        </Card>
      </Section>
    )}
    {publisher.requestedDomains && <DomainRequest publisher={publisher} />}
    <DomainList publisher={publisher} />
    {publisher.verified && <EditorList publisher={publisher} />}
    {publisher.verified && <AddEditorForm publisherId={publisher.id} />}
  </ScrollContent>
);

const PublisherReview = ({ route }) => {
  const query = usePublisherForAdmin(route.params.publisherId);
  const publisher = query.data;
  return (
    <Screen
      title="Review publisher"
      footer={
        publisher?.status === 'pending' && (
          <DecisionButtons publisher={publisher} />
        )
      }>
      {publisher ? (
        <ReviewDetails publisher={publisher} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};

export default PublisherReview;
