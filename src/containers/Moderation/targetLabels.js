export const TARGET_LABELS = {
  action: { name: 'Action', icon: 'bullhorn-outline' },
  event: { name: 'Event', icon: 'calendar-outline' },
  user: { name: 'Person', icon: 'account-outline' },
};
