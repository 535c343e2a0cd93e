import { useDelegation } from '../../store/officials';
import Card from '../Card';
import DelegationNotices from '../DelegationNotices';
import InlineQueryFallback from '../InlineQueryFallback';
import OfficialRow from '../OfficialRow';
import Section from '../Section';

const DelegationPreview = ({ seat }) => {
  const query = useDelegation(seat);
  const delegation = query.data;
  if (!delegation) {
    return <InlineQueryFallback query={query} />;
  }
  return (
    <Section title="Your officials">
      {delegation.items.length > 0 && (
        <Card hasRows>
          {delegation.items.map(official => (
            <OfficialRow key={official.id} official={official} />
          ))}
        </Card>
      )}
      <DelegationNotices delegation={delegation} />
    </Section>
  );
};

export default DelegationPreview;
