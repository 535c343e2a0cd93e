import {
  buildLetterDraft,
  composeLetter,
  fillMarkers,
  LETTER_METHODS,
} from '@townbell/common/letters.js';
import { isReachable } from '@townbell/common/officials.js';
import { fillTemplate } from '@townbell/common/placeholders.js';
import { buildTweetText } from '@townbell/common/tweets.js';
import { Text } from 'react-native-paper';

import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import { FIELD_LABELS } from './fieldLabels';

const ScriptPreview = ({ action, user, official }) => (
  <Card>
    <Text variant="bodyLarge">
      {fillTemplate(action.script, { user, official })}
    </Text>
  </Card>
);

const LetterPreview = ({ action, user, official }) => {
  const { subject, body } = buildLetterDraft(action, { user, official });
  return (
    <Card>
      {subject ? (
        <Text variant="titleMedium">
          {fillMarkers(subject, { user, official })}
        </Text>
      ) : null}
      <Text variant="bodyLarge">{composeLetter(body, { user, official })}</Text>
    </Card>
  );
};

const TweetPreview = ({ action, user, official }) =>
  isReachable(official, 'tweet') ? (
    <Card>
      <Text variant="bodyLarge">
        {buildTweetText(action.tweetText, { user, official })}
      </Text>
    </Card>
  ) : (
    <Notice message="This official has no handle, so Tweet is hidden." />
  );

const PREVIEWS = [
  { field: 'script', methods: ['call'], Preview: ScriptPreview },
  { field: 'letterTemplate', methods: LETTER_METHODS, Preview: LetterPreview },
  { field: 'tweetText', methods: ['tweet'], Preview: TweetPreview },
];

const MessagePreviews = ({ action, user, official }) => {
  const previews = PREVIEWS.filter(({ methods }) =>
    methods.some(method => action.methods.includes(method)),
  );
  return previews.map(({ field, Preview }) => (
    <Section key={field} title={FIELD_LABELS[field]}>
      {action[field].trim() ? (
        <Preview action={action} user={user} official={official} />
      ) : (
        <Notice message="Not written yet." />
      )}
    </Section>
  ));
};

export default MessagePreviews;
