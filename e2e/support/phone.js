// These are the keys under which dev/services stores a phone's state.
const SIMULATOR_KEY = 'simulator';
const TOKENS_KEY = 'secure-store/auth.tokens';

const PHONE_SIZE = { width: 390, height: 844 };
// No company uses this zone, so a time that is shown in the phone's zone fails a test.
const PHONE_TIME_ZONE = 'America/Los_Angeles';

/** Forwards each method call to the simulator in the page, so every call must be awaited. */
function connectSimulator(page) {
  function callMethod(methodName, methodArguments) {
    return page.evaluate(
      ([name, values]) => globalThis.simulator[name](...values),
      [methodName, methodArguments],
    );
  }
  // A `then` method would make `await` take the proxy for a promise.
  return new Proxy(
    {},
    { get: (_, name) => (name === 'then' ? undefined : (...values) => callMethod(name, values)) },
  );
}

export async function launchPhone(browser, { apiUrl, tokens, settings, viewport = PHONE_SIZE }) {
  const localStorage = [{ name: SIMULATOR_KEY, value: JSON.stringify(settings) }];
  if (tokens) localStorage.push({ name: TOKENS_KEY, value: JSON.stringify(tokens) });

  const context = await browser.newContext({
    viewport,
    timezoneId: PHONE_TIME_ZONE,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] },
  });
  await context.addInitScript((options) => Object.assign(globalThis, { previewOptions: options }), {
    apiUrl,
    hasSimulatorUi: false,
  });

  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  await page.goto(process.env.PREVIEW_URL);
  const simulator = connectSimulator(page);

  /** Returns the uncaught errors, and those that the app sent to the crash reporter. */
  async function listErrors() {
    if (page.isClosed()) return pageErrors;
    const recordedErrors = await page.evaluate(
      () => globalThis.simulator?.getState().recordedErrors ?? [],
    );
    return [...pageErrors, ...recordedErrors];
  }

  return { page, simulator, listErrors };
}

/** Chooses `value` (`2027-01-11` or `22:00`) in the open date or time picker. */
export async function confirmPicker(page, value) {
  await page.getByTestId('date-time-picker').fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}
