import { useFileTransfer } from '../../hooks/useFileTransfer';
import { useServices } from '../../hooks/useServices';
import { SPREADSHEET_MIME_TYPES } from '../../lib/spreadsheets';

/**
 * Returns `shareTimesheet(params)`, which downloads an export and opens the share sheet. It takes
 * the parameters of `GET /timesheets/export`, so `{ guard_id }` exports all of one guard's
 * records. It rejects with an ApiError.
 */
export function useShareTimesheet() {
  const { downloadFile } = useFileTransfer();
  const { sharing } = useServices();

  return async function shareTimesheet({ format = 'xlsx', ...params }) {
    const stem = ['timesheets', params.from_date, params.to_date].filter(Boolean).join('_');
    const name = `${stem}.${format}`;
    const uri = await downloadFile({
      path: '/timesheets/export',
      fileName: name,
      params: { ...params, format },
    });
    await sharing.shareFile({ uri, name, mimeType: SPREADSHEET_MIME_TYPES[format] });
  };
}
