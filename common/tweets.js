import { fillTemplate } from './placeholders.js';

const COMPOSER_URL = 'https://x.com/intent/tweet';

/** Rewrites `template` so that it has one `{handle}`, and not at its start. */
export function buildTweetTemplate(template, official) {
  // Editors also type "@{handle}", or spell out a specific target's handle.
  const mentionPattern = new RegExp(
    `@?\\{handle\\}|@${official.socialHandle}\\b`,
    'i',
  );
  const [prefix, ...suffixes] = template.trim().split(mentionPattern);
  if (suffixes.length === 0) {
    return `${prefix} {handle}`;
  }
  // X treats a post that starts with a handle as a reply and shows it to fewer people.
  return `${prefix || '.'}{handle}${suffixes.join('{official}')}`;
}

/** Fills `template` so that it mentions the handle of `official` exactly once. */
export function buildTweetText(template, { user, official }) {
  return fillTemplate(buildTweetTemplate(template, official), {
    user,
    official,
  });
}

export function buildTweetUrl(text) {
  return `${COMPOSER_URL}?text=${encodeURIComponent(text)}`;
}
