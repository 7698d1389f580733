import createAppConfig from '../app.config';

function createConfigWith(variables) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...variables });
  return createAppConfig();
}

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([undefined, 'http://api.example.com'])('refuses a release with API_URL=%s', (apiUrl) => {
  expect(() => createConfigWith({ NODE_ENV: 'production', API_URL: apiUrl })).toThrow('https://');
});

it('passes the API address to the app without a trailing slash', () => {
  const config = createConfigWith({ NODE_ENV: 'production', API_URL: 'https://example.com/' });

  expect(config.extra.apiUrl).toBe('https://example.com');
});

it('adds Crashlytics once a Google service file is configured', () => {
  const config = createConfigWith({ GOOGLE_SERVICES_JSON: '/secrets/google-services.json' });

  expect(config.plugins).toContain('@react-native-firebase/crashlytics');
  expect(config.extra.hasFirebase.android).toBe(true);
});
