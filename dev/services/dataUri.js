/** `name` keeps the URIs of two files with equal content distinct, as file paths would be. */
export function createDataUri({ name, mimeType, base64 }) {
  return `data:${mimeType};name=${encodeURIComponent(name)};base64,${base64}`;
}

export function decodeDataUri(uri) {
  const binaryText = atob(uri.slice(uri.indexOf(',') + 1));
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

export function encodeBase64(bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
