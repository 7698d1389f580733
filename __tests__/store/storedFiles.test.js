import { screen } from '@testing-library/react-native';

import { createOutbox } from '../../src/outbox/createOutbox';
import storedFilesV1 from '../fixtures/storedFiles.v1.json';
import { startPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

// Each fixture is the document directory of a guard's phone, as that version of the app wrote it.
// Never edit one: every later version must still open it.
describe.each([['version 1', storedFilesV1]])('the files of %s', (_name, { storedAt, files }) => {
  async function restoreFiles({ services, simulator }) {
    simulator.setState({ isOnline: false, clockSkewMs: Date.parse(storedAt) - Date.now() });
    for (const [path, text] of Object.entries(files)) await services.files.writeText(path, text);
    // A fixture holds no tokens. With an unreadable secure store, the stored session is used.
    jest.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('Locked'));
  }

  it('give the outbox its items in order', async () => {
    const phone = await startPhone({ prepare: restoreFiles });
    const outbox = createOutbox(phone.services, phone.getUserId());

    await outbox.load();

    expect(outbox.getItems()).toMatchObject([
      { type: 'scan', state: 'rejected', result: { code: 'not_found' } },
      { type: 'check_in', state: 'pending' },
      {
        type: 'incident',
        state: 'pending',
        files: [{ uri: expect.stringContaining('image/jpeg') }],
      },
    ]);
  });

  it('give the store its preferences, drafts and messages', async () => {
    const phone = await startPhone({ prepare: restoreFiles });

    const { preferences, drafts, chat } = phone.runtime.store.getState();

    expect(preferences.theme).toBe('dark');
    expect(Object.values(drafts[phone.getUserId()])).toEqual(['On my way']);
    expect(Object.values(chat)).toContainEqual([
      expect.objectContaining({ text: 'Gate B is locked.' }),
    ]);
  });

  it("show the guard's shift and pending items offline", async () => {
    await renderApp({ prepare: restoreFiles });

    expect(await screen.findByText('Harbour Park')).toBeOnTheScreen();
    expect(screen.getByText('Offline · 2 items waiting to send')).toBeOnTheScreen();
  });
});
