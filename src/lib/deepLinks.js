const DEEP_LINK_PATTERN = /^watchpost:\/\/\/?([\w-]+)\/?(?:\?([^#]*))?/;
const ROUTE_BY_PATH = new Map([
  ['sign-in', 'SignInCode'],
  ['invite', 'AcceptInvite'],
]);

/** Returns the route of a link from a mail, or null for any other URL. */
export function parseDeepLink(url) {
  const [, path, query = ''] = DEEP_LINK_PATTERN.exec(url ?? '') ?? [];
  if (!ROUTE_BY_PATH.has(path)) return null;
  const code = new URLSearchParams(query).get('code') ?? undefined;
  return { name: ROUTE_BY_PATH.get(path), params: { code } };
}
