import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

async function computeSha256WithWebCrypto(text) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Hermes has no Web Crypto, and Jest has no native expo-crypto. */
export function createFakeCrypto() {
  if (globalThis.crypto?.subtle) {
    return { createUuid: () => crypto.randomUUID(), computeSha256: computeSha256WithWebCrypto };
  }
  return {
    createUuid: randomUUID,
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
