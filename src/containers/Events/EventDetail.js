import { getEventPhase } from '@townbell/common/events.js';
import { Text } from 'react-native-paper';

import Headline from '../../components/Headline';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useRefetchOnFocus } from '../../components/useRefetchOnFocus';
import { useCurrentTime } from '../../store/currentTime';
import { useEvent } from '../../store/events';
import DraftButtons from './DraftButtons';
import EventFacts from './EventFacts';
import EventMenu from './EventMenu';
import EventNotice from './EventNotice';
import RsvpButtons from './RsvpButtons';

const FOOTERS_BY_PHASE = { draft: DraftButtons, published: RsvpButtons };

const EventDetail = ({ route }) => {
  const query = useEvent(route.params.eventId);
  const now = useCurrentTime();
  useRefetchOnFocus(query.refetch);

  const event = query.data;
  // A removed event stays in the cache after the refetch that finds it gone.
  if (!event || query.error?.code === 'not_found') {
    return (
      <Screen title="Event">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const phase = getEventPhase(event, now);
  const Footer = FOOTERS_BY_PHASE[phase];
  return (
    <Screen
      actions={phase !== 'removed' && <EventMenu event={event} phase={phase} />}
      footer={Footer && <Footer event={event} />}>
      <ScrollContent>
        <Headline>{event.title}</Headline>
        <EventNotice event={event} phase={phase} />
        <EventFacts event={event} phase={phase} />
        {event.description ? (
          <Section title="About">
            <Text variant="bodyLarge" selectable>
              {event.description}
            </Text>
          </Section>
        ) : null}
      </ScrollContent>
    </Screen>
  );
};

export default EventDetail;
