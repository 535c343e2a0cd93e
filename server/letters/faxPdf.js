import { buffer } from 'node:stream/consumers';

import { WASHINGTON_TIME_ZONE } from '@townbell/common/calls.js';
import { normalizeForPrint } from '@townbell/common/faxText.js';
import { formatPhoneNumber } from '@townbell/common/officials.js';
import PDFDocument from 'pdfkit';

import { FAX_FONTS } from './faxFonts.js';

// In points. Pure black and 12-point type stay legible at fax resolution.
const MARGIN = 72;
const LETTERHEAD_FONT_SIZE = 20;
const BODY_FONT_SIZE = 12;
const FOOTER_FONT_SIZE = 10;
const LINE_GAP = 3;

const CHAMBER_NAMES = {
  house: 'U.S. House of Representatives',
  senate: 'United States Senate',
};

const dateFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'long',
  timeZone: WASHINGTON_TIME_ZONE,
});

function drawLetterhead(document, senderName) {
  document.font('bold', LETTERHEAD_FONT_SIZE);
  document.text(normalizeForPrint(senderName)).moveDown(0.25);
  document
    .moveTo(MARGIN, document.y)
    .lineTo(document.page.width - MARGIN, document.y)
    .stroke()
    .moveDown();
}

function drawBlock(document, text, fontName = 'regular') {
  document.font(fontName, BODY_FONT_SIZE);
  document.text(normalizeForPrint(text), { lineGap: LINE_GAP }).moveDown();
}

// Every page names its sender, since an office's fax tray mixes many letters.
function drawFooters(document, senderName) {
  const { count: pageCount } = document.bufferedPageRange();
  document.font('regular', FOOTER_FONT_SIZE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    document.text(
      `Page ${pageIndex + 1} of ${pageCount} · From ${normalizeForPrint(senderName)} via Townbell`,
      MARGIN,
      document.page.height - MARGIN * 0.75,
      // Wrapped text below the bottom margin would start a new page.
      { lineBreak: false },
    );
  }
}

/** Lays out a MessageSender body as a business letter on US Letter paper. */
export function renderFaxPdf(
  faxNumber,
  { text, subject, senderName, recipient, date },
) {
  const document = new PDFDocument({
    size: 'LETTER',
    margin: MARGIN,
    font: null,
    bufferPages: true,
    info: { Title: `Letter to ${recipient.name}`, Creator: 'Townbell' },
  });
  document.registerFont('regular', FAX_FONTS.regular);
  document.registerFont('bold', FAX_FONTS.bold);

  drawLetterhead(document, senderName);
  drawBlock(document, dateFormat.format(date));
  drawBlock(
    document,
    [
      `The Honorable ${recipient.name}`,
      CHAMBER_NAMES[recipient.chamber],
      `By fax: ${formatPhoneNumber(faxNumber)}`,
    ].join('\n'),
  );
  if (subject) {
    drawBlock(document, `Re: ${subject}`, 'bold');
  }
  drawBlock(document, text);
  drawFooters(document, senderName);

  document.end();
  return buffer(document);
}
