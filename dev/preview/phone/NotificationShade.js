import { useAtomValue } from 'jotai';

import {
  permissionPromptAtom,
  pressNotification,
  removeNotification,
  shownNotificationsAtom,
} from './notifications';

const PermissionPrompt = ({ onAnswer }) => (
  <div className="permission-prompt">
    <strong>Allow Townbell to send you notifications?</strong>
    <button onClick={() => onAnswer('denied')}>Don't allow</button>
    <button onClick={() => onAnswer('granted')}>Allow</button>
  </div>
);

const Notification = ({ notification }) => (
  <div className="notification">
    <button onClick={() => pressNotification(notification)}>
      {notification.note && <small>{notification.note}</small>}
      <strong>{notification.title}</strong>
      <span>{notification.body}</span>
    </button>
    <button
      aria-label="Clear notification"
      onClick={() => removeNotification(notification.id)}>
      ×
    </button>
  </div>
);

/** Stands in for the system's notifications and its permission prompt. */
const NotificationShade = () => {
  const notifications = useAtomValue(shownNotificationsAtom);
  const permissionPrompt = useAtomValue(permissionPromptAtom);
  if (notifications.length === 0 && !permissionPrompt) {
    return null;
  }
  return (
    <section className="notification-shade" aria-label="Notification shade">
      {permissionPrompt && (
        <PermissionPrompt onAnswer={permissionPrompt.resolve} />
      )}
      {notifications.map(notification => (
        <Notification key={notification.id} notification={notification} />
      ))}
    </section>
  );
};

export default NotificationShade;
