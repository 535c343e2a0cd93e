import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

export function copyText(text) {
  Clipboard.setString(text);
}

export async function shareText({ title, message }) {
  await Share.share({ title, message }, { subject: title, dialogTitle: title });
}
