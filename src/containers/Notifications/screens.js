import Notifications from './Notifications';
import NotificationSettings from './NotificationSettings';

export default [
  { name: 'Notifications', component: Notifications, path: 'notifications' },
  { name: 'NotificationSettings', component: NotificationSettings },
];
