import { act, fireEvent, renderHookAsync, screen } from '@testing-library/react-native';
import { ImmersiveModeProvider, useImmersiveMode } from '../../contexts/ImmersiveModeContext';
import { ToastProvider, useToast } from '../../contexts/ToastContext';
import ToastHost from '../ToastHost';

const Providers = ({ children }) => (
  <ToastProvider>
    <ImmersiveModeProvider>
      {children}
      <ToastHost />
    </ImmersiveModeProvider>
  </ToastProvider>
);

const useToastInMode = (isImmersive) => {
  useImmersiveMode(isImmersive);
  return useToast();
};

const renderToasts = async (toasts, { isImmersive = false } = {}) => {
  const hook = await renderHookAsync(useToastInMode, {
    wrapper: Providers,
    initialProps: isImmersive,
  });
  await act(async () => toasts.forEach(hook.result.current));
  return hook;
};

const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows queued toasts one at a time', async () => {
  await renderToasts([{ message: 'First' }, { message: 'Second' }]);
  expect(screen.queryByText('Second')).toBeNull();
  await advanceTime(3000);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('does not queue a message that is already queued', async () => {
  await renderToasts([{ message: 'Not saved' }, { message: 'Not saved' }]);
  await advanceTime(3000);
  expect(screen.queryByText('Not saved')).toBeNull();
});

it('offers an action ahead of queued toasts', async () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  await renderToasts([{ message: 'First' }, { message: 'Deleted', action }]);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(action.onPress).toHaveBeenCalledTimes(1);
});

it('defers a toast until immersive mode ends', async () => {
  const { rerenderAsync } = await renderToasts([{ message: 'First' }], { isImmersive: true });
  expect(screen.queryByText('First')).toBeNull();
  await advanceTime(60_000);
  await rerenderAsync(false);
  expect(screen.getByText('First')).toBeOnTheScreen();
});
