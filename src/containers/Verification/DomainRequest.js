import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useConfirmedMutation } from '../../store/confirmedMutation';
import { useIsOffline } from '../../store/reachability';
import {
  useApproveDomains,
  useDeclineDomainRequest,
} from '../../store/verification';

const DomainRequest = ({ publisher }) => {
  const { id, domains, requestedDomains } = publisher;
  const isOffline = useIsOffline();
  const approveMutation = useApproveDomains(id);
  const declineMutation = useDeclineDomainRequest(id);
  const confirmAndApprove = useConfirmedMutation(approveMutation);
  const confirmAndDecline = useConfirmedMutation(declineMutation);

  const addedDomains = requestedDomains.filter(
    domain => !domains.includes(domain),
  );
  const removedDomains = domains.filter(
    domain => !requestedDomains.includes(domain),
  );

  const approveRequest = () =>
    confirmAndApprove({
      question: {
        title: 'Approve this change?',
        message:
          'Editors can send donors to any page on an approved domain or its subdomains.',
        confirmLabel: 'Approve',
      },
      variables: requestedDomains,
      successMessage: 'Change approved',
    });
  const declineRequest = () =>
    confirmAndDecline({
      question: {
        title: 'Decline this change?',
        message: 'The current donation domains stay as they are.',
        confirmLabel: 'Decline',
        isDestructive: true,
      },
      successMessage: 'Change declined',
    });

  return (
    <Section title="Requested change of domains">
      <Card hasRows>
        {addedDomains.map(domain => (
          <Row
            key={domain}
            title={domain}
            trailing={
              <Pill tone="done" icon="plus">
                Add
              </Pill>
            }
          />
        ))}
        {removedDomains.map(domain => (
          <Row
            key={domain}
            title={domain}
            trailing={
              <Pill tone="error" icon="minus">
                Remove
              </Pill>
            }
          />
        ))}
      </Card>
      <ButtonRow>
        <Button
          variant="tonal"
          disabled={isOffline}
          isLoading={declineMutation.isPending}
          onPress={declineRequest}>
          Decline change
        </Button>
        <Button
          disabled={isOffline}
          isLoading={approveMutation.isPending}
          onPress={approveRequest}>
          Approve change
        </Button>
      </ButtonRow>
    </Section>
  );
};

export default DomainRequest;
