import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHookAsync, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';
import { createSolveAction } from '../../../test/actions';
import { advanceToMidnight, setLocalDate } from '../../../test/fakeClock';
import { readStoredState, seedStorage } from '../../../test/seedStorage';
import ToastProviders from '../../../test/ToastProviders';
import { formatRecordKey } from '../../store/persistence/storageKeys';
import { selectLocalDate, selectXp } from '../../store/selectors';
import { StoreProvider, useDispatch, useSelector } from '../StoreContext';

// Unlocks "On the Clock" and no speed achievement.
const SLOW_SOLVE = createSolveAction(150_000);
const TOAST_DURATION_MS = 3000;

const Providers = ({ children }) => (
  <ToastProviders>
    <StoreProvider>{children}</StoreProvider>
  </ToastProviders>
);

const renderSelector = async (selector = selectXp) => {
  const values = [];
  const { result } = await renderHookAsync(
    () => {
      values.push(useSelector(selector));
      return useDispatch();
    },
    { wrapper: Providers },
  );
  return { values, dispatch: (action) => act(async () => result.current(action)) };
};

const changeAppState = (appState) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );

beforeEach(() => setLocalDate('2027-01-08'));

it('does not re-render for a change outside the selected value', async () => {
  const { values, dispatch } = await renderSelector(selectLocalDate);
  await dispatch(SLOW_SOLVE);
  expect(values).toHaveLength(1);
});

describe('the local date', () => {
  it('changes at each midnight', async () => {
    const { values } = await renderSelector(selectLocalDate);
    await advanceToMidnight();
    await advanceToMidnight();
    expect(values).toEqual(['2027-01-08', '2027-01-09', '2027-01-10']);
  });

  it('is read again on return to the foreground', async () => {
    const { values } = await renderSelector(selectLocalDate);
    jest.setSystemTime(new Date('2027-01-11T08:00'));
    await changeAppState('active');
    expect(values).toEqual(['2027-01-08', '2027-01-11']);
  });
});

describe('an unlock', () => {
  it('plays one haptic', async () => {
    const { dispatch } = await renderSelector();
    await dispatch(SLOW_SOLVE);
    await dispatch(SLOW_SOLVE);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('plays no haptic when haptics are off', async () => {
    await seedStorage([{ type: 'settingsChanged', settings: { haptics: false } }]);
    const { dispatch } = await renderSelector();
    await dispatch(SLOW_SOLVE);
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('queues its toast behind that of another unlock', async () => {
    const { dispatch } = await renderSelector();
    await dispatch(createSolveAction(100_000));
    expect(screen.getByText('On the Clock')).toBeVisible();

    await act(async () => jest.advanceTimersByTime(TOAST_DURATION_MS));

    expect(screen.getByText('Beat the Kettle')).toBeVisible();
  });

  it('shows no toast after a restart', async () => {
    await seedStorage([SLOW_SOLVE]);
    const { dispatch } = await renderSelector();
    await dispatch(SLOW_SOLVE);
    expect(screen.queryByText('Achievement unlocked')).toBeNull();
  });
});

describe('a failed write', () => {
  const completeSubstepUnsaved = async () => {
    const { values, dispatch } = await renderSelector();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await dispatch({ type: 'substepCompleted', lessonId: 1, substepId: 'centers' });
    return values;
  };

  it('shows a toast', async () => {
    await completeSubstepUnsaved();
    expect(screen.getByText('Couldn’t save your progress')).toBeVisible();
  });

  it('keeps the value in memory', async () => {
    expect(await completeSubstepUnsaved()).toEqual([0, 10]);
  });

  it('is retried when the app is left', async () => {
    await completeSubstepUnsaved();
    await changeAppState('background');
    expect(selectXp(await readStoredState())).toBe(10);
  });
});

it('names unreadable data in a toast', async () => {
  await AsyncStorage.setItem(formatRecordKey('lessonProgress', 1), '{');
  await renderSelector();
  expect(screen.getByText(/Affected: lessons\./)).toBeVisible();
});

it('asks for an update when a newer version wrote the data', async () => {
  await AsyncStorage.setItem('quarterturn:v999:profile:1', '{}');
  await renderSelector();
  expect(screen.getByText('Update the app to see all your data')).toBeVisible();
});
