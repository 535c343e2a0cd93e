import { AndroidStyle, AndroidVisibility } from '@notifee/react-native';
import { Platform } from 'react-native';

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

// On Android, notifee renders titles and bodies as HTML.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_ESCAPES[character])
    : text;
}

/** Builds a notifee notification. `android` and `ios` add to the shared options. */
export function buildNotification(
  channel,
  { id, title, body, data, android, ios },
) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // One press can be reported several times; `pressId` identifies the repeats.
    data: { ...data, pressId: `${id}:${Date.now()}` },
    android: {
      channelId: channel.id,
      importance: channel.importance,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Without it, a tap does not open the app.
      pressAction: { id: 'default' },
      ...android,
    },
    ios: { ...(channel.sound && { sound: channel.sound }), ...ios },
  };
}
