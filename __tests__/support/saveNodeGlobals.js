// The Expo preset replaces these with versions that need a phone. setup.js restores them.
globalThis.nodeGlobals = { Blob, File, FormData, TextDecoder, URL, URLSearchParams };
