import { formatCount, formatQuantity } from '@townbell/common/text.js';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Spinner from '../../../components/Spinner';
import { useReach } from '../../../store/editorActions';
import { METHOD_LABELS } from '../../../utils/labels';
import { useTargetValues } from './useTargetValues';

function explainReach(method, { isFaxAvailable, contactPageCount }) {
  if (method === 'fax' && !isFaxAvailable) {
    return "Fax is hidden from everyone, because faxing isn't set up yet.";
  }
  if (method === 'email' && contactPageCount > 0) {
    return `For ${formatQuantity(contactPageCount, 'official')} with no email address, people send the letter on the official's website.`;
  }
  return null;
}

const ReachRow = ({ method, reach }) => {
  const reachableCount = reach.countByMethod[method];
  const isComplete = reachableCount > 0 && reachableCount === reach.targetCount;
  return (
    <Row
      icon={METHOD_LABELS[method].icon}
      title={METHOD_LABELS[method].name}
      description={explainReach(method, reach)}
      trailing={
        <Pill
          tone={
            isComplete ? 'done' : 'urgent'
          }>{`${formatCount(reachableCount)} of ${formatCount(reach.targetCount)}`}</Pill>
      }
    />
  );
};

const ReachSummary = ({ control, publisherId, methods }) => {
  const query = useReach(publisherId, useTargetValues(control));
  return (
    <Section title="Officials that people can reach">
      {query.isPending && <Spinner />}
      {query.isError && (
        <Notice message={query.error.message}>
          <Button variant="text" onPress={() => query.refetch()}>
            Try again
          </Button>
        </Notice>
      )}
      {query.isSuccess && (
        <Card hasRows>
          {methods.map(method => (
            <ReachRow key={method} method={method} reach={query.data} />
          ))}
        </Card>
      )}
    </Section>
  );
};

export default ReachSummary;
