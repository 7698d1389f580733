import { screen } from '@testing-library/react-native';

import { ErrorBoundary, QueryState, Text } from '../../src/components';
import { pressControl } from '../support/interactions';

import { renderComponent } from './renderComponent';

const NETWORK_ERROR = { status: 0, code: 'network_error', message: 'No response' };
const NOT_FOUND_ERROR = { status: 404, code: 'not_found', message: 'No longer available' };

function renderQuery(query) {
  renderComponent(<QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>);
}

describe('QueryState', () => {
  it('shows a skeleton during the first load', () => {
    renderQuery({});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('keeps showing cached data when a refresh fails', () => {
    renderQuery({ data: 'Harbour', currentData: 'Harbour', error: NETWORK_ERROR });

    expect(screen.getByText('Harbour')).toBeOnTheScreen();
  });

  it('does not pass off the data of earlier arguments as cached', () => {
    renderQuery({ data: 'Harbour', currentData: undefined, error: NETWORK_ERROR });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('hides cached data that the user may no longer see', () => {
    renderQuery({ data: 'Harbour', currentData: 'Harbour', error: NOT_FOUND_ERROR });

    expect(screen.queryByText('Harbour')).toBeNull();
  });

  it('refetches on Retry', async () => {
    const refetch = jest.fn();
    renderQuery({ error: NETWORK_ERROR, refetch });

    await pressControl('Retry');

    expect(refetch).toHaveBeenCalled();
  });
});

it('reports a render error to the crash reporter', () => {
  const error = new Error('shift is undefined');
  const BrokenScreen = () => {
    throw error;
  };
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  const { crashReporter } = renderComponent(
    <ErrorBoundary>
      <BrokenScreen />
    </ErrorBoundary>,
  );

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});
