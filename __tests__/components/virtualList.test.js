import { screen } from '@testing-library/react-native';

import { ListItem, VirtualList } from '../../src/components';

import { renderComponent } from './renderComponent';

const ITEM_COUNT = 5000;
const MAX_MOUNTED_ROW_COUNT = 50;

it('mounts only the visible rows of 5,000', async () => {
  const items = Array.from({ length: ITEM_COUNT }, (_, index) => ({ id: index }));

  renderComponent(
    <VirtualList items={items} renderItem={({ id }) => <ListItem title={`Row ${id}`} />} />,
  );

  expect((await screen.findAllByText(/^Row /)).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
