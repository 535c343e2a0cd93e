import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useConfirmedMutation } from '../../store/confirmedMutation';
import { useIsOffline } from '../../store/reachability';
import { useApproveDomains } from '../../store/verification';

const DomainList = ({ publisher }) => {
  const isOffline = useIsOffline();
  const approveMutation = useApproveDomains(publisher.id);
  const confirmAndApprove = useConfirmedMutation(approveMutation);

  const removeDomain = domain =>
    confirmAndApprove({
      question: {
        title: `Remove ${domain}?`,
        message: `Donation pages of ${publisher.name} on this domain will no longer open.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      variables: publisher.domains.filter(other => other !== domain),
      successMessage: 'Domain removed',
    });

  return (
    <Section title="Donation domains">
      <Card hasRows>
        {publisher.domains.map(domain => (
          <Row
            key={domain}
            icon="heart-outline"
            title={domain}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${domain}`}
                disabled={isOffline || approveMutation.isPending}
                onPress={() => removeDomain(domain)}
              />
            }
          />
        ))}
        {publisher.domains.length === 0 && (
          <Row
            icon="heart-off-outline"
            title="None"
            description="They can't ask for donations."
          />
        )}
      </Card>
    </Section>
  );
};

export default DomainList;
