import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import ToastProviders from '../../../test/ToastProviders';
import { useToast } from '../../contexts/ToastContext';
import BottomSheet from '../BottomSheet';

const ToastSource = ({ toasts, children }) => {
  const showToast = useToast();
  useEffect(() => toasts.forEach(showToast), [toasts, showToast]);
  return children;
};

const renderToasts = (toasts, overlays) =>
  renderAsync(<ToastSource toasts={toasts}>{overlays}</ToastSource>, { wrapper: ToastProviders });

const replaceOverlays = (overlays) =>
  screen.rerenderAsync(<ToastSource toasts={[]}>{overlays}</ToastSource>);

const createSheet = (title) => <BottomSheet key={title} title={title} />;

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

it('keeps a toast until the open sheet closes', async () => {
  await renderToasts([{ message: 'Not saved' }], [createSheet('Sessions')]);
  await advanceTime(60_000);
  await replaceOverlays([]);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it('shows no toast while one of two sheets remains open', async () => {
  await renderToasts([{ message: 'Not saved' }], [createSheet('First'), createSheet('Second')]);
  await replaceOverlays([createSheet('First')]);
  expect(screen.queryByText('Not saved', { includeHiddenElements: true })).toBeNull();
});

it("queues a toast's announcement behind the current speech", async () => {
  await renderToasts([{ title: 'Achievement unlocked', message: 'On the Clock' }]);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Achievement unlocked. On the Clock',
    { queue: true },
  );
});
