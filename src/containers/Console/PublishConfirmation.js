import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/QueryFallback';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useAction } from '../../store/actions';
import { usePublishAction } from '../../store/editorActions';
import { useIsOffline } from '../../store/reachability';
import { useToast } from '../../store/toast';
import { formatDateTime } from '../../utils/dates';
import { popToIfFocused } from '../../utils/navigation';
import { listContactMethods } from '../../utils/targets';
import { describeMethods, describeTargets } from './actionDescriptions';
import PushAudience from './PushAudience';

const ActionSummary = ({ action }) => (
  <ScrollContent>
    <PushAudience publisher={action.publisher} actionTitle={action.title} />
    <Section title="What you're asking">
      <Card hasRows>
        <Row
          icon="bullhorn-outline"
          title="Ways to act"
          description={describeMethods(action)}
        />
        {listContactMethods(action.methods).length > 0 && (
          <Row
            icon="bank-outline"
            title="Who people contact"
            description={describeTargets(action)}
          />
        )}
        <Row
          icon="calendar-outline"
          title="Deadline"
          description={
            action.deadline
              ? formatDateTime(action.deadline)
              : 'Open until you close it'
          }
        />
      </Card>
    </Section>
    <Notice message="The notification can't be taken back. You can still edit the text and deadline, but not the ways to act or who people contact." />
  </ScrollContent>
);

const PublishConfirmation = ({ navigation, route }) => {
  const { actionId } = route.params;
  const isOffline = useIsOffline();
  const showToast = useToast();
  const query = useAction(actionId);
  const publishMutation = usePublishAction();

  const publishAction = () =>
    publishMutation.mutate(actionId, {
      onSuccess() {
        showToast({ message: 'Your action is live' });
        popToIfFocused(navigation, 'PublisherConsole');
      },
    });

  const footer = (
    <>
      {publishMutation.error && (
        <Notice tone="error" message={publishMutation.error.message} />
      )}
      <Button
        icon="bell-ring-outline"
        disabled={isOffline || !query.data}
        isLoading={publishMutation.isPending}
        onPress={publishAction}>
        Publish and notify
      </Button>
    </>
  );

  return (
    <Screen title="Ready to publish?" footer={footer}>
      {query.data ? (
        <ActionSummary action={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};

export default PublishConfirmation;
