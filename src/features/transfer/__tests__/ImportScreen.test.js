import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import {
  createImportAction,
  createPremiumAction,
  createSolveActions,
} from '../../../../test/actions';
import { readTimerExport } from '../../../../test/readTimerExport';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { listStoredSessions } from '../listStoredSessions';

const createFile = (text) => ({
  name: 'times.txt',
  byteCount: text.length,
  readText: jest.fn(async () => text),
});

const CSTIMER_FILE = createFile(readTimerExport('csTimer.txt'));

const chooseFile = async (file) => {
  const { navigation, services } = await renderApp({ route: 'Import' });
  services.files.pickFile.mockResolvedValue(file);
  await pressButton('Choose a file to import');
  return navigation;
};

const findHistory = () => screen.findByRole('heading', { name: 'History' });

const confirmImport = async (buttonName) => {
  await pressButton(buttonName);
  await findHistory();
};

const readSolveCounts = async () =>
  Object.fromEntries(
    listStoredSessions(await readStoredState()).map(({ name, solves }) => [name, solves.length]),
  );

it('opens from Settings', async () => {
  await renderApp({ route: 'Settings' });

  await pressButton('Import and export');

  expect(screen.getByRole('button', { name: 'Choose a file to import' })).toBeVisible();
});

it('stays on the first step when the picker is canceled', async () => {
  await chooseFile(null);

  expect(screen.getByRole('button', { name: 'Choose a file to import' })).toBeEnabled();
});

describe('while a file is read', () => {
  beforeEach(async () => {
    const { services } = await renderApp({ route: 'Import' });
    services.files.pickFile.mockResolvedValue({
      ...CSTIMER_FILE,
      readText: () => new Promise(() => {}),
    });
    // pressButton would wait for the read, which never ends.
    fireEvent.press(screen.getByRole('button', { name: 'Choose a file to import' }));
    await screen.findByText('times.txt');
  });

  it('shows progress', () => {
    expect(screen.getByRole('progressbar', { name: 'Reading your solves' })).toBeVisible();
  });

  it('returns to the first step on Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Choose a file to import' })).toBeEnabled();
  });
});

describe('the preview', () => {
  it('stores nothing', async () => {
    await chooseFile(CSTIMER_FILE);

    await screen.findByText('4 new solves');
    expect(await readSolveCounts()).toEqual({ Main: 0 });
  });

  it('lists other puzzles as skipped', async () => {
    await chooseFile(CSTIMER_FILE);

    expect(await screen.findByLabelText('2x2: 1 solve')).toBeVisible();
  });

  it('lists an unreadable row with its number and value', async () => {
    await chooseFile(createFile(readTimerExport('quarterturn.csv').replace('62.570', 'n/a')));

    expect(await screen.findByLabelText(/^Row 4: The time “n\/a”/)).toBeVisible();
  });

  it('finds nothing new in a file that was imported before', async () => {
    const navigation = await chooseFile(CSTIMER_FILE);
    await confirmImport('Import 4 solves');

    await act(async () => navigation.navigate('Import'));
    await pressButton('Choose a file to import');

    expect(await screen.findByText('Nothing new')).toBeVisible();
  });
});

describe('a confirmed import', () => {
  beforeEach(() => chooseFile(CSTIMER_FILE));

  it('stores only the chosen sessions', async () => {
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: '3' }));
    await confirmImport('Import 3 solves');

    expect(await readSolveCounts()).toEqual({ Main: 0, Café: 3 });
  });

  it('opens the first imported session in History', async () => {
    await confirmImport('Import 4 solves');

    expect(screen.getByRole('button', { name: /Café/ })).toBeVisible();
  });

  it('gives no XP or streak', async () => {
    await confirmImport('Import 4 solves');

    expect((await readStoredState()).profile).toMatchObject({ xp: 0, streak: 0 });
  });
});

describe('over the free limit', () => {
  beforeEach(async () => {
    await seedStorage([createImportAction(98)]);
    await chooseFile(CSTIMER_FILE);
  });

  it('offers the upgrade', async () => {
    await pressButton('Get Premium to import all');

    expect(await screen.findByText('The free version holds 100 solves.')).toBeVisible();
  });

  it('imports the newest solves that fit and removes none', async () => {
    await confirmImport('Import the newest 2');

    expect(await readSolveCounts()).toEqual({ Main: 98, Café: 1, 3: 1 });
  });
});

it('imports past 100 solves with premium', async () => {
  await seedStorage([createPremiumAction(), createImportAction(100)]);
  await chooseFile(CSTIMER_FILE);

  await confirmImport('Import 4 solves');

  expect(await readSolveCounts()).toEqual({ Main: 100, Café: 3, 3: 1 });
});

describe('a failure', () => {
  it('refuses a file over 50 MB without reading it', async () => {
    const file = { ...createFile(''), byteCount: 50_000_001 };

    await chooseFile(file);

    expect(await screen.findByText(/over the 50 MB limit/)).toBeVisible();
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('names an unknown format', async () => {
    await chooseFile(createFile('Shopping list'));

    expect(await screen.findByText(/not an export from csTimer/)).toBeVisible();
  });

  it('reports a file that cannot be opened', async () => {
    await chooseFile({ ...CSTIMER_FILE, readText: () => Promise.reject(new Error('EACCES')) });

    expect(await screen.findByText(/couldn’t be opened/)).toBeVisible();
  });

  it('leaves the stored solves unchanged when the write fails', async () => {
    await seedStorage(createSolveActions(2));
    await chooseFile(CSTIMER_FILE);

    await AsyncStorage.multiSet.withImplementation(
      () => Promise.reject(new Error('database or disk is full')),
      () => confirmImport('Import 4 solves'),
    );

    expect(screen.getByText('Couldn’t save your progress')).toBeVisible();
    expect(await readSolveCounts()).toEqual({ Main: 2 });
  });
});
