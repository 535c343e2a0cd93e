import Notifications from './Notifications';

export default [
  { name: 'Notifications', component: Notifications, path: 'notifications' },
];
