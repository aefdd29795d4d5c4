import { startLocalDatabase } from '../backend/database/localDatabase.js';
import { expect, test } from './support/index.js';

test('while the database is away the app shows Offline, and both recover unaided', async ({
  page,
  api,
  open,
}) => {
  const ann = await api.newUser();
  await open(ann, '/ticket/PTT?side=buy&qty=100');
  const submit = page.getByRole('button', { name: 'Place buy order' });
  await expect(submit).toBeEnabled();

  await api.database.stop();
  await expect(page.getByRole('button', { name: 'Offline' })).toBeDisabled();
  expect((await ann.get('/portfolio')).status).toBe(503);

  api.database = await startLocalDatabase(api.env.DATA_DIR);
  await submit.click({ timeout: 30_000 });
  await expect(page.getByTestId('toast')).toContainText('Order placed: Buy 100 PTT');
});
