import Card from '../../components/Card';
import DelegationNotices from '../../components/DelegationNotices';
import OfficialRow from '../../components/OfficialRow';
import InlineQueryFallback from '../../components/InlineQueryFallback';
import Section from '../../components/Section';
import { useDelegation } from '../../store/officials';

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
