// Both tokens share one key, so that a kill cannot leave half of a pair.
const TOKENS_KEY = 'auth.tokens';

export async function readTokens(secureStore) {
  return JSON.parse(await secureStore.getItem(TOKENS_KEY));
}

export function saveTokens(secureStore, tokens) {
  return secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function deleteTokens(secureStore) {
  return secureStore.deleteItem(TOKENS_KEY);
}
