import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createSolveAction } from '../../../test/actions';
import { selectXp } from '../../store/selectors';
import { DeferredStoreProvider, StoreProvider, useDispatch, useSelector } from '../StoreContext';
import { ToastProvider } from '../ToastContext';

jest.useFakeTimers();

const XpButton = () => {
  const dispatch = useDispatch();
  const xp = useSelector(selectXp);
  return (
    <Text role="button" onPress={() => dispatch(createSolveAction(150_000))}>
      {xp} XP
    </Text>
  );
};

const Providers = ({ children }) => (
  <ToastProvider>
    <StoreProvider>{children}</StoreProvider>
  </ToastProvider>
);

const createTree = ({ isDeferred }) => (
  <DeferredStoreProvider isDeferred={isDeferred}>
    <XpButton />
  </DeferredStoreProvider>
);

const renderAndRecordSolve = async (options) => {
  await renderAsync(createTree(options), { wrapper: Providers });
  await fireEventAsync.press(screen.getByRole('button'));
};

it('passes a change on at once when not deferred', async () => {
  await renderAndRecordSolve({ isDeferred: false });
  expect(screen.getByRole('button')).toHaveTextContent('2 XP');
});

describe('while deferred', () => {
  beforeEach(() => renderAndRecordSolve({ isDeferred: true }));

  it('keeps the previous state', () => {
    expect(screen.getByRole('button')).toHaveTextContent('0 XP');
  });

  it('passes the change on after the delay', async () => {
    await act(async () => jest.advanceTimersByTime(500));
    expect(screen.getByRole('button')).toHaveTextContent('2 XP');
  });

  it('passes the change on as soon as deferral ends', async () => {
    await screen.rerenderAsync(createTree({ isDeferred: false }));
    expect(screen.getByRole('button')).toHaveTextContent('2 XP');
  });
});
