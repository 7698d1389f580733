const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const MAX_DOCUMENT_MEGABYTES = 25;

export const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'image/jpeg',
  'image/png',
];

/** @returns {{ unit: 'kilobytes' | 'megabytes', value: number }} */
export function getFileSize(byteCount) {
  return byteCount < MEGABYTE
    ? { unit: 'kilobytes', value: Math.ceil(byteCount / KILOBYTE) }
    : { unit: 'megabytes', value: Math.round((byteCount / MEGABYTE) * 10) / 10 };
}

/** `Site plan` for `Site plan.pdf`. */
export function removeExtension(fileName) {
  return fileName.replace(/(.)\.\w{2,4}$/, '$1');
}
