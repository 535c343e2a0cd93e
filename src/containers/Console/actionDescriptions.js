import { formatOfficialName } from '@townbell/common/officials.js';
import { formatList, formatQuantity } from '@townbell/common/text.js';

import { METHOD_LABELS } from '../../utils/labels';

const MAX_NAMED_TARGET_COUNT = 3;

const OWN_TARGETS_BY_CHAMBER = {
  both: "Each person's senators and House member",
  senate: "Each person's senators",
  house: "Each person's House member",
};

export function describeMethods({ methods }) {
  return methods.length > 0
    ? methods.map(method => METHOD_LABELS[method].name).join(', ')
    : 'No ways to act yet';
}

export function describeTargets({ targetMode, chamber, targetOfficials }) {
  if (targetMode === 'my_officials') {
    return OWN_TARGETS_BY_CHAMBER[chamber];
  }
  return targetOfficials.length > MAX_NAMED_TARGET_COUNT
    ? formatQuantity(targetOfficials.length, 'chosen official')
    : formatList(targetOfficials.map(formatOfficialName));
}
