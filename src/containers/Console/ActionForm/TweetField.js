import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useReach } from '../../../store/editorActions';
import TemplateField from './TemplateField';
import { useTargetValues } from './useTargetValues';

const DEBOUNCE_MS = 400;

function describeWeight({ data: reach, error }) {
  if (error?.fields.tweetText) {
    return error.fields.tweetText;
  }
  if (!reach?.tweetWeight) {
    return "The official's handle is added if you leave it out.";
  }
  const summary = `Up to ${reach.tweetWeight} of ${reach.maxTweetWeight} characters once filled in.`;
  return reach.tweetWeight > reach.maxTweetWeight
    ? `Too long. ${summary}`
    : summary;
}

const TweetField = ({ control, publisherId }) => {
  const tweetText = useWatch({ control, name: 'tweetText' });
  const [debouncedText, setDebouncedText] = useState(tweetText);
  const targetValues = useTargetValues(control);
  const reachQuery = useReach(publisherId, {
    ...targetValues,
    tweetText: debouncedText,
  });

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(tweetText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [tweetText]);

  return (
    <TemplateField
      control={control}
      name="tweetText"
      hint={describeWeight(reachQuery)}
      minHeight={96}
    />
  );
};

export default TweetField;
