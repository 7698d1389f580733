import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import {
  findBlockPosition,
  getRowY,
  getShiftTimes,
  getWeekDate,
  startDrag,
} from '../../support/schedule';
import { createCompany } from '../../support/server';

const SITE_COUNT = 50;
const GUARD_INITIALS = ['A', 'B', 'C', 'D'];
const WORKDAYS = [0, 1, 2, 3, 4];
const MAX_MOUNTED_ROW_COUNT = 20;
const BLOCK_LABEL = /08:00 – 16:00/;
const DRAGGED_LABEL = /^Guard0 A\., Mon/;

let company;

async function addStaffedSite(clientId, siteIndex) {
  const { api } = company.admin;
  const name = `Site ${String(siteIndex).padStart(2, '0')}`;
  const site = await company.addSite({ client_id: clientId, name });
  for (const initial of GUARD_INITIALS) {
    const guard = await api.post('/users', {
      email: `${randomUUID()}@example.com`,
      role: 'guard',
      full_name: `Guard${siteIndex} ${initial}`,
    });
    await api.post('/shifts/series', {
      site_id: site.id,
      guard_id: guard.id,
      ...getShiftTimes(0, '08:00', '16:00'),
      weekdays: WORKDAYS,
      until_date: getWeekDate(6),
    });
  }
}

/** React gives an element new props whenever its component renders. */
function getBlockProps() {
  const blocks = screen.getAllByLabelText(BLOCK_LABEL);
  return new Map(blocks.map(({ props }) => [props.accessibilityLabel, props]));
}

beforeAll(async () => {
  company = await createCompany();
  const client = await company.addClient();
  for (let siteIndex = 0; siteIndex < SITE_COUNT; siteIndex += 1) {
    await addStaffedSite(client.id, siteIndex);
  }
});

beforeEach(async () => {
  await renderApp({ account: company.admin, route: 'Schedule' });
  await screen.findByText('Publish 1000 drafts');
});

it('mounts only the visible rows of 50 sites', () => {
  expect(screen.getAllByTestId('schedule-row').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('mounts only the visible lanes of 200 guards', () => {
  fireEvent.press(screen.getByLabelText(/^Monday/));

  expect(screen.getAllByTestId('schedule-row').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('re-renders no block during a drag', async () => {
  const block = await findBlockPosition(DRAGGED_LABEL);
  const propsBefore = getBlockProps();

  await startDrag(block, { x: block.x + 5 * block.width, y: getRowY(1) });

  const renderedBlocks = [...getBlockProps()].filter(
    ([label, props]) => props !== propsBefore.get(label),
  );
  expect(screen.getByTestId('drag-ghost')).toBeOnTheScreen();
  expect(renderedBlocks.map(([label]) => label)).toEqual([]);
});
