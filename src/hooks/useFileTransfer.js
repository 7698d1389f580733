import { useMemo, useSyncExternalStore } from 'react';

import { baseApi } from '../api/baseApi';
import { buildAuthorizationHeaders } from '../api/client';
import { downloadFile, uploadFile } from '../api/transfers';

import { useRuntime } from './useRuntime';

/**
 * Both functions reject with an ApiError.
 *
 * - `uploadFile({path, file, fields?, onProgress?, invalidatesTags?})` resolves to the response.
 * - `downloadFile({path, fileName, params?})` resolves to the local file's URI.
 */
export function useFileTransfer() {
  const runtime = useRuntime();
  return useMemo(
    () => ({
      async uploadFile({ invalidatesTags = [], ...upload }) {
        const data = await uploadFile(runtime, upload);
        runtime.store.dispatch(baseApi.util.invalidateTags(invalidatesTags));
        return data;
      },
      downloadFile: (download) => downloadFile(runtime, download),
    }),
    [runtime],
  );
}

/** The authorized `source` of an image at an API path. It changes when the token is renewed. */
export function useImageSource(path) {
  const { client, tokenManager } = useRuntime();
  const accessToken = useSyncExternalStore(tokenManager.subscribe, tokenManager.getAccessToken);
  return useMemo(
    () =>
      path && {
        uri: client.getUri({ url: path }),
        headers: buildAuthorizationHeaders(accessToken),
      },
    [client, path, accessToken],
  );
}
