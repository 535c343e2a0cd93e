import {
  useFriends,
  useIncomingRequests,
  useOutgoingRequests,
} from '../../store/friends';

/** Lists headings and people, up to the first section that has more pages. */
function flattenSections(sections) {
  const items = [];
  for (const { heading, query } of sections) {
    if (query.data.length > 0) {
      items.push({ id: heading, heading });
    }
    // The lists reload separately, so a person can briefly be in two of them.
    items.push(
      ...query.data.map(person => ({ id: `${heading}:${person.id}`, person })),
    );
    if (query.hasNextPage) {
      break;
    }
  }
  return items;
}

/** Joins requests and friends into one paged query for QueryList. */
export function useRelationshipSections() {
  const sections = [
    { heading: 'Friend requests', query: useIncomingRequests() },
    { heading: 'Requests you sent', query: useOutgoingRequests() },
    { heading: 'Your friends', query: useFriends() },
  ];
  const queries = sections.map(section => section.query);
  const pagingQuery =
    queries.find(query => query.hasNextPage) ?? queries.at(-1);

  return {
    ...pagingQuery,
    data: queries.every(query => query.data)
      ? flattenSections(sections)
      : undefined,
    error: queries.find(query => query.error)?.error,
    refetch: options =>
      Promise.all(queries.map(query => query.refetch(options))),
  };
}
