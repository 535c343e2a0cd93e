export const EVERYONE = { exceptUserIds: [] };

function appendItem(itemsByUser, userId, item) {
  if (!itemsByUser.has(userId)) {
    itemsByUser.set(userId, []);
  }
  itemsByUser.get(userId).push(item);
}

/** Collects items with their audience (see selectAudience) and lists them by viewer. */
export function createAudienceIndex() {
  const sharedItems = [];
  const hiddenItemsByUser = new Map();
  const personalItemsByUser = new Map();

  return {
    addItem(item, { onlyUserIds, exceptUserIds }) {
      if (onlyUserIds) {
        onlyUserIds.forEach(id => appendItem(personalItemsByUser, id, item));
      } else {
        sharedItems.push(item);
        exceptUserIds.forEach(id => appendItem(hiddenItemsByUser, id, item));
      }
    },
    listItems(userId) {
      const hiddenItems = hiddenItemsByUser.get(userId) ?? [];
      return sharedItems
        .filter(item => !hiddenItems.includes(item))
        .concat(personalItemsByUser.get(userId) ?? []);
    },
    /** Viewers with equal keys have equal items. */
    getViewerKey(userId) {
      const hasOwnItems =
        hiddenItemsByUser.has(userId) || personalItemsByUser.has(userId);
      return hasOwnItems ? userId : 'everyone';
    },
  };
}
