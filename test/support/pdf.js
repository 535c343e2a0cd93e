import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns the text of each page of the PDF in `buffer`, without blank lines. */
export async function readPdfPages(buffer) {
  const conversion = promisify(execFile)('pdftotext', ['-', '-']);
  conversion.child.stdin.end(buffer);
  const { stdout } = await conversion;
  return stdout
    .trim()
    .split('\f')
    .map(page => page.trim().replace(/\n+/g, '\n'));
}
