import { formatCount } from '@townbell/common/text.js';

import { OperatorError } from '../../platform/errors.js';

const MAX_LISTED_PROBLEMS = 20;

export function formatProblem(path, { line, message }) {
  return `${path}, line ${line}: ${message}`;
}

/** Throws an OperatorError that lists `problems`, each `{ line, message }`. */
export function requireNoProblems(path, problems) {
  if (problems.length === 0) {
    return;
  }
  const lines = problems
    .slice(0, MAX_LISTED_PROBLEMS)
    .map(problem => formatProblem(path, problem));
  if (problems.length > lines.length) {
    lines.push(`…and ${formatCount(problems.length - lines.length)} more.`);
  }
  throw new OperatorError(lines.join('\n'));
}
