import { createDataUri, encodeBase64 } from './dataUri';

/** The services that only record what the app asked the phone to do. */
export function createFakeOutputs(simulator) {
  const { append, getState, setState } = simulator;

  function deactivateKeepAwake(tag) {
    setState({ keepAwakeTags: getState().keepAwakeTags.filter((activeTag) => activeTag !== tag) });
  }

  /** The preview has no PDF renderer, so the file holds the HTML itself. */
  async function createPdf(html) {
    const base64 = encodeBase64(new TextEncoder().encode(html));
    return createDataUri({ name: 'document.html', mimeType: 'text/html', base64 });
  }

  return {
    haptics: { vibrate: (kind) => append('vibrations', kind) },
    siren: {
      start: () => setState({ isSirenOn: true }),
      stop: () => setState({ isSirenOn: false }),
    },
    keepAwake: { activate: (tag) => append('keepAwakeTags', tag), deactivate: deactivateKeepAwake },
    printing: { printHtml: async (html) => append('printedDocuments', html), createPdf },
    sharing: { shareFile: async (file) => append('sharedFiles', file) },
    linking: {
      openBrowser: async (url) => append('openedUrls', url),
      openSettings: async () => append('openedSettings', 'app'),
      callPhoneNumber: async (phoneNumber) => append('calledPhoneNumbers', phoneNumber),
      getInitialUrl: async () => getState().initialUrl,
      subscribeToUrls: simulator.subscribeToUrls,
    },
    splashScreen: { hide: () => setState({ isSplashScreenVisible: false }) },
    crashReporter: { recordError: (error) => append('recordedErrors', error.stack ?? `${error}`) },
  };
}
