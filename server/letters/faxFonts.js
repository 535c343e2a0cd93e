import { fileURLToPath } from 'node:url';

import { openSync } from 'fontkit';

function openFont(fileName) {
  return openSync(fileURLToPath(new URL(`fonts/${fileName}`, import.meta.url)));
}

/** common/faxText.js lists the characters that both weights cover. */
export const FAX_FONTS = {
  regular: openFont('PublicSans-Regular.ttf'),
  bold: openFont('PublicSans-Bold.ttf'),
};
