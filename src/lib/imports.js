import { SPREADSHEET_MIME_TYPES } from './spreadsheets';

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_ROW_COUNT = 10_000;

/** In the order of import: checkpoints and shifts refer to the kinds before them. */
export const IMPORT_KINDS = {
  staff: { icon: 'people-outline', tags: ['users', 'staffing'], route: 'Staff' },
  sites: { icon: 'business-outline', tags: ['clients', 'sites'], route: 'Clients' },
  checkpoints: { icon: 'qr-code-outline', tags: ['checkpoints'], route: 'Clients' },
  shifts: { icon: 'calendar-outline', tags: ['shifts', 'staffing'], route: 'Schedule' },
};

/** Android's file providers report a CSV file under any of the further types. */
export const IMPORT_MIME_TYPES = [
  ...Object.values(SPREADSHEET_MIME_TYPES),
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

/** Returns undefined after the last kind. */
export function getNextKind(kind) {
  const kinds = Object.keys(IMPORT_KINDS);
  return kinds[kinds.indexOf(kind) + 1];
}

/** @returns {'invalid' | 'warned' | 'new' | 'existing'} */
export function getRowGroup(row) {
  return row.status === 'new' && row.warnings.length > 0 ? 'warned' : row.status;
}

/** @returns {'invalid' | 'unchanged' | 'ready'} */
export function getPreviewOutcome(preview) {
  if (preview.invalid_count > 0) return 'invalid';
  return preview.new_count > 0 ? 'ready' : 'unchanged';
}
