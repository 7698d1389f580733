import { useCreateReportUrlMutation } from '../../../api/generated/endpoints';
import { useServerFile } from '../../../hooks/useServerFile';

export function useReportActions() {
  const { openFile, shareFile } = useServerFile();
  const [createReportUrl] = useCreateReportUrlMutation();

  return {
    openReport: ({ id }) => openFile(() => createReportUrl({ reportId: id }).unwrap()),
    shareReport: ({ pdf_path: path, file_name: name }) =>
      shareFile({ path, name, mimeType: 'application/pdf' }),
  };
}
