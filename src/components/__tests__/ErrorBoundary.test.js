import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/renderApp';
import { StoreProvider } from '../../contexts/StoreContext';
import AppText from '../AppText';
import ErrorBoundary from '../ErrorBoundary';

const STORAGE_ERROR = new Error('unable to open database file');

describe('when storage cannot be opened', () => {
  const onError = jest.fn();

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    AsyncStorage.getAllKeys.mockRejectedValueOnce(STORAGE_ERROR);
    await renderAsync(
      <ErrorBoundary onError={onError}>
        <StoreProvider>
          <AppText>Loaded</AppText>
        </StoreProvider>
      </ErrorBoundary>,
    );
  });

  it('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('passes the error to onError', () => {
    expect(onError).toHaveBeenCalledWith(STORAGE_ERROR);
  });

  it('loads the app on Try again', async () => {
    await pressButton('Try again');
    expect(await screen.findByText('Loaded')).toBeVisible();
  });
});
