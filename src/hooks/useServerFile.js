import { useRunAction } from '../components';

import { useFileTransfer } from './useFileTransfer';
import { useServices } from './useServices';

/** Hands a file on the server to the browser or the share sheet. A failure shows as a toast. */
export function useServerFile() {
  const { linking, sharing } = useServices();
  const { downloadFile } = useFileTransfer();
  const runAction = useRunAction();

  /** @param {() => Promise<{ url: string }>} createSignedUrl */
  function openFile(createSignedUrl) {
    return runAction(async () => {
      const { url } = await createSignedUrl();
      await linking.openBrowser(url);
    });
  }

  function shareFile({ path, name, mimeType }) {
    return runAction(async () => {
      const uri = await downloadFile({ path, fileName: name });
      await sharing.shareFile({ uri, name, mimeType });
    });
  }

  return { openFile, shareFile };
}
