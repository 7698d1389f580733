import { screen, waitFor, within } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { addGuardOnDuty } from '../../support/alerts';
import { addCleanup } from '../../support/cleanup';
import { renderApp } from '../../support/renderApp';
import { API_URL, createCompany } from '../../support/server';

function sendPosition(guard, position) {
  const auth = { token: guard.tokens.access_token };
  const socket = io(API_URL, { auth, transports: ['websocket'], forceNew: true });
  addCleanup(() => socket.close());
  socket.emit('position:update', position);
}

const getMarker = (name) => within(screen.getByLabelText(name));

it('re-renders only the marker of the guard whose position changed', async () => {
  const company = await createCompany();
  const { guard } = await addGuardOnDuty(company);
  await addGuardOnDuty(company, {}, { full_name: 'Mia Torres' });
  await renderApp({ account: company.admin });
  await screen.findByText('Live');
  await screen.findByLabelText('Mia Torres');
  // React gives an element new props whenever its component renders.
  const getMovedProps = () => getMarker('Jonas Weber').getByText('JW').props;
  const getOtherProps = () => getMarker('Mia Torres').getByText('MT').props;
  const [movedProps, otherProps] = [getMovedProps(), getOtherProps()];

  sendPosition(guard, { lat: 53.5, lng: 9.9 });

  await waitFor(() => expect(getMovedProps()).not.toBe(movedProps));
  expect(getOtherProps()).toBe(otherProps);
});
