// "Office of Sen. Dana Okafor" and "Rep. Priya Raman" are named for the person.
const TITLE_PATTERN =
  /^(the )?(office of )?(sen\.|rep\.|del\.|res\. comm\.|senator|representative|delegate|congressman|congresswoman) /i;
const LEADING_PUNCTUATION_PATTERN = /^["'“‘(&-]+/;

/** Returns the first letters of the first two words of `name`, after any title. */
export function getInitials(name) {
  return name
    .replace(TITLE_PATTERN, '')
    .split(/\s+/)
    .map(word => word.replace(LEADING_PUNCTUATION_PATTERN, ''))
    .filter(word => word !== '')
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
