import { formatOfficialName, formatSeat } from '@townbell/common/officials.js';
import {
  formatOutcome,
  groupCountsByMethod,
  METHOD_TOTAL_LABELS,
} from '@townbell/common/outcomes.js';
import { stringify } from 'csv-stringify/sync';

const COLUMNS = {
  action: 'Action',
  measure: 'Measure',
  method: 'Method',
  outcome: 'Outcome',
  official: 'Official',
  seat: 'Seat',
  time: 'As of (UTC)',
  count: 'Count',
};

/** Returns "2027-01-08 14:05:00", which spreadsheets read as a date. */
function formatSpreadsheetTime(date) {
  return date.toISOString().slice(0, 19).replace('T', ' ');
}

function buildOutcomeRecords({ counts }) {
  return groupCountsByMethod(counts)
    .flatMap(group => group.outcomes)
    .map(row => ({
      measure: 'Total by outcome',
      method: METHOD_TOTAL_LABELS[row.method],
      outcome: formatOutcome(row),
      count: row.count,
    }));
}

function buildOfficialRecords({ officials, officialsCountedUntil }) {
  return officials.flatMap(official => {
    const record = {
      measure: 'People by official',
      official: formatOfficialName(official),
      seat: formatSeat(official),
      time: formatSpreadsheetTime(officialsCountedUntil),
    };
    return [
      { ...record, method: 'Any', count: official.peopleCount },
      ...Object.entries(official.peopleCountByMethod).map(
        ([method, count]) => ({
          ...record,
          method: METHOD_TOTAL_LABELS[method],
          count,
        }),
      ),
    ];
  });
}

function buildSeriesRecords({ series }) {
  return series.map(point => ({
    measure: 'People over time',
    time: formatSpreadsheetTime(point.at),
    count: point.completionCount,
  }));
}

export function formatResultsCsv(results) {
  const records = [
    { measure: 'People who took action', count: results.completionCount },
    ...buildOutcomeRecords(results),
    ...buildOfficialRecords(results),
    ...buildSeriesRecords(results),
  ];
  return stringify(
    records.map(record => ({ action: results.title, ...record })),
    // Excel reads the file as UTF-8 only with the byte order mark.
    { columns: COLUMNS, header: true, bom: true, escape_formulas: true },
  );
}
