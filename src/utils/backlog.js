import { formatList, formatQuantity } from '@townbell/common/text.js';

const MAX_NAMED_PUBLISHERS = 2;

function formatPublishers(callsToAction) {
  const names = [...new Set(callsToAction.map(push => push.title))];
  const otherCount = names.length - MAX_NAMED_PUBLISHERS;
  return formatList(
    otherCount > 0
      ? [
          ...names.slice(0, MAX_NAMED_PUBLISHERS),
          formatQuantity(otherCount, 'other'),
        ]
      : names,
  );
}

/** Returns the `{ title, body }` of the one notification that replaces `pushes`. */
export function summarizeBacklog(pushes) {
  const callsToAction = pushes.filter(push => push.data.publisherId);
  const noticeCount = pushes.length - callsToAction.length;
  const phrases = [];
  if (callsToAction.length > 0) {
    const quantity = formatQuantity(
      callsToAction.length,
      'call to action',
      'calls to action',
    );
    phrases.push(`${quantity} from ${formatPublishers(callsToAction)}`);
  }
  if (noticeCount > 0) {
    phrases.push(formatQuantity(noticeCount, 'personal update'));
  }
  return {
    title: formatQuantity(pushes.length, 'new notification'),
    body: phrases.join(', plus '),
  };
}
