import { allowBlank } from '@townbell/common/schemas/fields.js';
import { validateSeat } from '@townbell/common/schemas/officials.js';
import { STATES, STATE_CODES } from '@townbell/common/states.js';
import { z } from 'zod';

import {
  areaCellSchema,
  districtCellSchema,
  normalizeAtLargeDistrict,
  roundShare,
  shareCellSchema,
  stateCellSchema,
  stripNumberFormat,
  zipCellSchema,
} from './cells.js';

// Smaller parts are mostly slivers where the two boundary maps disagree.
const MIN_CENSUS_SHARE = 0.01;
const GEOID_MESSAGE = 'Use a state FIPS code and a district, like 3612.';

const STATE_CODE_BY_FIPS = new Map(
  STATE_CODES.map(code => [STATES[code].fips, code]),
);

function validateHouseSeat(seat, refinement) {
  validateSeat({ ...seat, chamber: 'house' }, refinement);
}

export const ZIP_TABLE_FORMAT = {
  kind: 'zips',
  requiredColumns: {
    zip: ['zip', 'zip_code', 'zcta'],
    state: ['state', 'state_abbr'],
    district: ['district', 'cd'],
  },
  optionalColumns: { share: ['share'] },
  rowSchema: z
    .object({
      zip: zipCellSchema,
      state: stateCellSchema,
      district: districtCellSchema,
      share: allowBlank(shareCellSchema).default(null),
    })
    .transform(normalizeAtLargeDistrict)
    .superRefine(validateHouseSeat),
};

const geoidCellSchema = z
  .string()
  .overwrite(text => stripNumberFormat(text).padStart(4, '0'))
  .regex(/^\d{4}$/, GEOID_MESSAGE)
  .transform(geoid => ({
    state: STATE_CODE_BY_FIPS.get(geoid.slice(0, 2)),
    district: geoid.slice(2),
  }))
  .pipe(
    z.object({ state: z.string(GEOID_MESSAGE), district: districtCellSchema }),
  )
  .superRefine(validateHouseSeat);

/** The Census Bureau's congressional district to ZCTA relationship file. */
export const CENSUS_FORMAT = {
  kind: 'zips',
  requiredColumns: {
    seat: ['GEOID_CD119_20'],
    zip: ['GEOID_ZCTA5_20'],
    zipArea: ['AREALAND_ZCTA5_20'],
    partArea: ['AREALAND_PART'],
  },
  // Land outside every ZIP, and water outside every district.
  isIgnoredRecord: cells => cells.zip === '' || /ZZ$/i.test(cells.seat),
  rowSchema: z
    .object({
      seat: geoidCellSchema,
      zip: zipCellSchema,
      zipArea: areaCellSchema,
      partArea: areaCellSchema,
    })
    .refine(row => row.partArea <= row.zipArea, {
      path: ['partArea'],
      message: "A part cannot exceed its ZIP's land area.",
    })
    .transform(({ seat, zip, zipArea, partArea }) => ({
      zip,
      ...seat,
      share: zipArea === 0 ? null : roundShare(partArea / zipArea),
    })),
  isIgnoredRow: row => row.share !== null && row.share < MIN_CENSUS_SHARE,
};
