import { buildAuthorizationHeaders } from './client';
import { toApiError } from './errors';

const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * Posts a multipart form with `file` as its last field. Rejects with an ApiError.
 *
 * @param {import('../runtime/createRuntime').Runtime} runtime
 * @param {object} upload
 * @param {string} upload.path
 * @param {import('../hooks/useServices').LocalFile} upload.file
 * @param {Record<string, string>} [upload.fields]
 * @param {(fraction: number) => void} [upload.onProgress]
 * @param {string} [upload.userId] The upload is cancelled unless this user is signed in.
 */
export async function uploadFile(runtime, { path, file, fields = {}, onProgress, userId }) {
  const { client, services, i18n } = runtime;
  try {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await services.files.createUploadPart(file));
    const response = await client.postForm(path, form, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
      userId,
    });
    return response.data;
  } catch (error) {
    throw toApiError(error, i18n.t);
  }
}

/**
 * Downloads an API path and resolves to the local file's URI. Rejects with an ApiError.
 *
 * @param {import('../runtime/createRuntime').Runtime} runtime
 * @param {{ path: string, fileName: string, params?: object }} download
 */
export async function downloadFile(runtime, { path, fileName, params }) {
  const { client, tokenManager, services, i18n } = runtime;

  async function requestFile() {
    return services.files.downloadFile(client.getUri({ url: path, params }), fileName, {
      ...buildAuthorizationHeaders(await tokenManager.loadAccessToken()),
      'Accept-Language': i18n.language,
    });
  }

  try {
    return await requestFile().catch(async () => {
      // The native download reports no status. The client renews an expired token, and otherwise
      // rejects with the server's reason.
      await client.get(path, { params });
      return requestFile();
    });
  } catch (error) {
    throw toApiError(error, i18n.t);
  }
}
