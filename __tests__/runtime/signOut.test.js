import { startPhone } from '../support/phone';
import { createCompany } from '../support/server';

it('deletes downloaded files at sign-out', async () => {
  const { admin } = await createCompany();
  const { runtime, services } = await startPhone({ tokens: admin.tokens });
  const clearCache = jest.spyOn(services.files, 'clearCache');

  await runtime.signOut();

  expect(clearCache).toHaveBeenCalledTimes(1);
});
