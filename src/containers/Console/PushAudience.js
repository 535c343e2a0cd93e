import { buildActionPushText, DAILY_PUSH_CAP } from '@townbell/common/push.js';

import AppIcon from '../../components/AppIcon';
import Card from '../../components/Card';
import FigureLine from '../../components/FigureLine';
import InlineQueryFallback from '../../components/InlineQueryFallback';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import Section from '../../components/Section';
import { usePushAudience } from '../../store/notifications';

const AudienceFigures = ({ audience }) => (
  <Card>
    <FigureLine label="Will be notified" count={audience.notifiedCount} />
    <FigureLine label="Muted" count={audience.mutedCount} />
    <FigureLine label="At the daily limit" count={audience.cappedCount} />
    <SecondaryText>
      Each follower gets at most {DAILY_PUSH_CAP} notifications from you in 24
      hours. All of them will see this in their feed.
    </SecondaryText>
  </Card>
);

/** Shows an editor the notification that publishing would send, and who would get it. */
const PushAudience = ({ publisher, actionTitle }) => {
  const query = usePushAudience(publisher.id);
  const { title, body } = buildActionPushText({
    publisherName: publisher.name,
    actionTitle,
  });
  return (
    <>
      <Section title="Notification preview">
        <Card hasRows>
          <Row leading={<AppIcon />} title={title} description={body} />
        </Card>
      </Section>
      <Section title="Your followers">
        {query.data ? (
          <AudienceFigures audience={query.data} />
        ) : (
          <InlineQueryFallback query={query} />
        )}
      </Section>
    </>
  );
};

export default PushAudience;
