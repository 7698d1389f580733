/**
 * @typedef {object} ApiError
 * @property {number} status The HTTP status, or 0 if no response arrived.
 * @property {string} code The server's error code, `network_error` or `server_error`.
 * @property {string} message For the user, in their language.
 * @property {Record<string, string>} fieldErrors
 */

function joinFieldErrors(messagesByField) {
  const entries = Object.entries(messagesByField);
  return Object.fromEntries(entries.map(([field, messages]) => [field, messages.join(' ')]));
}

/** @returns {ApiError} */
export function toApiError(axiosError, t) {
  if (!axiosError.response) {
    return {
      status: 0,
      code: 'network_error',
      message: t('common.errors.connectionNeeded'),
      fieldErrors: {},
    };
  }
  // A proxy's error page has none of the API's fields.
  const { status, data } = axiosError.response;
  return {
    status,
    code: data?.code ?? 'server_error',
    message: data?.message ?? t('common.errors.unexpected'),
    fieldErrors: joinFieldErrors(data?.field_errors ?? {}),
  };
}

/** Whether the same request can succeed later. */
export function isTransientError({ status }) {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
