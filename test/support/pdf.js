import { extractText } from 'unpdf';

/** Returns the text of each page of the PDF in `buffer`. */
export async function readPdfPages(buffer) {
  const { text } = await extractText(new Uint8Array(buffer));
  return text;
}
