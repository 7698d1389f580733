import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createOutbox } from '../../../src/outbox/createOutbox';
import { withExpiredAccessToken } from '../../support/faults';
import { arrangeShift } from '../../support/fieldWork';
import { renderApp } from '../../support/renderApp';

let guard;
let items;

beforeEach(async () => {
  ({ guard, items } = await arrangeShift());
});

it('lists pending items after a cold start offline with an expired token', async () => {
  const firstLaunch = await renderApp({ account: guard });
  await firstLaunch.restart({
    account: { tokens: withExpiredAccessToken(guard.tokens) },
    async prepare({ services, simulator }) {
      simulator.setOnline(false);
      await createOutbox(services, guard.id).append(items.checkIn());
    },
  });

  fireEvent.press(await screen.findByText('Offline · 1 item waiting to send'));

  expect(await screen.findByText('Check-in')).toBeOnTheScreen();
});

it('shows a rejected item until the guard dismisses it', async () => {
  await renderApp({
    account: guard,
    prepare: ({ services }) =>
      createOutbox(services, guard.id).append(items.scan({ id: randomUUID() }, 0)),
  });
  fireEvent.press(await screen.findByText('1 item was not accepted'));

  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss Checkpoint scan' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
