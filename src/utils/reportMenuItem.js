/** Builds the menu item that reports `target`, `{ targetType, targetId, name }`. */
export function buildReportMenuItem(navigation, target) {
  return {
    title: 'Report',
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', target),
  };
}
