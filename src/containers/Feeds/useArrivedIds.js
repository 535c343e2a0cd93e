import { useState } from 'react';

/**
 * Returns the ids that were last added above the first row. It is empty when the
 * whole list was replaced, as on a first load or in a surge.
 */
export function useArrivedIds(items = []) {
  const firstId = items[0]?.id;
  const [arrival, setArrival] = useState({ firstId, ids: [] });
  if (arrival.firstId !== firstId) {
    const previousFirstIndex = items.findIndex(
      item => item.id === arrival.firstId,
    );
    const arrivedItems = items.slice(0, Math.max(0, previousFirstIndex));
    setArrival({ firstId, ids: arrivedItems.map(item => item.id) });
  }
  return arrival.ids;
}
