// Schemas for cells, as the sources publish them and as spreadsheets save them.
import { zipSchema } from '@townbell/common/schemas/fields.js';
import {
  AT_LARGE_DISTRICT,
  STATES,
  STATE_CODES,
  listDistricts,
} from '@townbell/common/states.js';
import { z } from 'zod';

const DISTRICT_MESSAGE = 'Use a district number, or 0 for at-large.';
// The Census Bureau numbers a delegate's district 98.
const AT_LARGE_PATTERN = /^(AL|at[\s-]?large|98)$/i;
const EXPONENT_PATTERN = /^\d(?:\.(\d+))?e\+(\d+)$/i;

const STATE_CODE_BY_NAME = new Map(
  STATE_CODES.map(code => [STATES[code].name.toUpperCase(), code]),
);

/** Undoes a spreadsheet's number format: "10,001.00" becomes "10001". */
export function stripNumberFormat(text) {
  // "1.00E+04" has lost digits, so it is left to fail validation.
  const [, decimals = '', exponent] = text.match(EXPONENT_PATTERN) ?? [];
  if (exponent && decimals.length >= Number(exponent)) {
    return String(Number(text));
  }
  const integerText = text.replace(/^(\d.*)[.,]0{1,2}$/, '$1');
  return /^\d{1,3}([\s,.'’]\d{3})+$/.test(integerText)
    ? integerText.replace(/\D/g, '')
    : integerText;
}

// The lowest ZIP is 00501, so a spreadsheet drops at most two zeros.
function restoreLeadingZeros(text) {
  if (/^\d{3,4}$/.test(text)) {
    return text.padStart(5, '0');
  }
  return /^\d{7,8}$/.test(text) ? text.padStart(9, '0') : text;
}

export const zipCellSchema = z
  .string()
  .overwrite(text => restoreLeadingZeros(stripNumberFormat(text)))
  .pipe(zipSchema);

export const stateCellSchema = z
  .string()
  .toUpperCase()
  .overwrite(text => STATE_CODE_BY_NAME.get(text) ?? text)
  .pipe(z.enum(STATE_CODES, 'Use a postal code, like NY.'));

export const districtCellSchema = z
  .string()
  .overwrite(stripNumberFormat)
  .overwrite(text => text.replace(AT_LARGE_PATTERN, String(AT_LARGE_DISTRICT)))
  .regex(/^\d{1,2}$/, DISTRICT_MESSAGE)
  .transform(Number);

/** Some tables number a state's only district 1 instead of 0. */
export function normalizeAtLargeDistrict(row) {
  const isOnlyDistrict =
    row.district === 1 && listDistricts(row.state).length === 1;
  return isOnlyDistrict ? { ...row, district: AT_LARGE_DISTRICT } : row;
}

/** Rounds to a precision that PostgreSQL's `real` returns unchanged. */
export function roundShare(share) {
  return Number(share.toFixed(4));
}

function parseShare(text) {
  const share = Number.parseFloat(text.replace(',', '.'));
  return roundShare(text.endsWith('%') ? share / 100 : share);
}

const SHARE_MESSAGE = 'Use a fraction from 0 to 1, or a percentage with %.';

export const shareCellSchema = z
  .string()
  .regex(/^\+?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?\s*%?$/i, SHARE_MESSAGE)
  .transform(parseShare)
  .refine(share => share <= 1, SHARE_MESSAGE);

export const areaCellSchema = z
  .string()
  .overwrite(stripNumberFormat)
  .regex(
    /^\d+(([.,]\d+)?e\+?\d{1,2})?$/i,
    'Use a whole number of square meters.',
  )
  .transform(text => Number(text.replace(',', '.')));
