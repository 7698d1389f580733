import { screen, waitFor } from '@testing-library/react-native';

import { Button, Sheet, useRunAction } from '../../src/components';
import { pressControl } from '../support/interactions';

import { renderComponent } from './renderComponent';

function ActionButton({ action, onUndo }) {
  const runAction = useRunAction();
  return (
    <Button
      label="Archive"
      onPress={() => runAction(action, { successMessage: 'Archived', onUndo })}
    />
  );
}

it('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderComponent(<Button label="Send" onPress={onPress} />);

  await pressControl('Send');
  await pressControl('Send');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("passes an action's result to Undo", async () => {
  const onUndo = jest.fn();
  renderComponent(<ActionButton action={async () => 'client-1'} onUndo={onUndo} />);

  await pressControl('Archive');
  await pressControl('Undo');

  await waitFor(() => expect(onUndo).toHaveBeenCalledWith('client-1'));
});

it("shows the server's message once when an action in a sheet is refused", async () => {
  const error = { status: 422, code: 'client_in_use', message: 'This client has open shifts.' };
  renderComponent(
    <Sheet title="Client" onClose={() => {}}>
      <ActionButton action={() => Promise.reject(error)} />
    </Sheet>,
  );

  await pressControl('Archive');

  expect(await screen.findAllByText(error.message)).toHaveLength(1);
});

it('reports an exception that is not an API error', async () => {
  const error = new TypeError('site is undefined');
  const { crashReporter } = renderComponent(<ActionButton action={() => Promise.reject(error)} />);

  await pressControl('Archive');

  await screen.findByText('Something went wrong. Please try again.');
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});
