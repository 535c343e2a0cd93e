import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats YYYY-MM-DD. `new Date` would read it as UTC, a day early in the US. */
export function formatDirectoryDate(date) {
  return format(parseISO(date), 'MMMM d, yyyy');
}
