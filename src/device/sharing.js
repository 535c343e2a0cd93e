import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

// Without it Excel misreads accented names. Decoding a response can remove it.
const BYTE_ORDER_MARK = '\ufeff';

export function copyText(text) {
  Clipboard.setString(text);
}

export async function shareText({ title, message }) {
  await Share.open({ title, subject: title, message, failOnCancel: false });
}

export async function shareCsvFile({ filename, csv }) {
  const bytes = new TextEncoder().encode(BYTE_ORDER_MARK + csv.trimStart());
  const base64 = btoa(
    Array.from(bytes, byte => String.fromCharCode(byte)).join(''),
  );
  await Share.open({
    urls: [`data:text/csv;base64,${base64}`],
    filenames: [filename],
    // External storage would need a permission on Android.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
