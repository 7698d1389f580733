import { parseDeepLink } from '../../src/lib/deepLinks';

it.each([
  ['watchpost://sign-in?code=a-1_B', 'SignInCode', 'a-1_B'],
  ['watchpost://invite/?utm_source=mail&code=abc#top', 'AcceptInvite', 'abc'],
  ['watchpost://invite', 'AcceptInvite', undefined],
])('opens %s', (url, name, code) => {
  expect(parseDeepLink(url)).toEqual({ name, params: { code } });
});

it.each([null, 'watchpost://constructor', 'https://example.com/sign-in?code=abc'])(
  'ignores %s',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
