import { fireEventAsync, screen } from '@testing-library/react-native';
import { createSolveAction, createSolveActions } from '../../../../test/actions';
import { buildState } from '../../../../test/buildState';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { formatBackup, parseBackup } from '../../../store/persistence/backup';
import { selectSettings } from '../../../store/selectors';
import { selectStoredSolveCount } from '../../../store/solveSelectors';

const BACKUP_TEXT = formatBackup(buildState(createSolveActions(3)), '2027-01-05T12:00:00.000Z');

const readSolveCount = async () => selectStoredSolveCount(await readStoredState());

let files;

beforeEach(async () => {
  await seedStorage([createSolveAction(20_000)]);
  ({ files } = (await renderApp({ route: 'Settings' })).services);
});

it.each([
  ['Haptics', { haptics: false }],
  ['Inspection', { inspection: true }],
  ['Random-state scrambles', { randomStateScrambles: true }],
])('stores the %s switch', async (name, expectedSettings) => {
  await fireEventAsync.press(screen.getByRole('switch', { name }));

  expect(selectSettings(await readStoredState())).toMatchObject(expectedSettings);
});

it('stores the animation speed', async () => {
  await fireEventAsync(screen.getByLabelText('Animation speed'), 'valueChange', 1.5);

  expect(selectSettings(await readStoredState()).speed).toBe(1.5);
});

describe('reset', () => {
  beforeEach(() => pressButton('Reset all data'));

  it('erases the data when confirmed', async () => {
    await pressButton('Erase everything');

    await screen.findByText('All data was reset');
    expect(await readSolveCount()).toBe(0);
  });

  it('keeps the data when cancelled', async () => {
    await pressButton('Cancel');

    expect(await readSolveCount()).toBe(1);
  });
});

describe('backup', () => {
  it('shares a file that holds the solves', async () => {
    await pressButton('Back up progress');

    await screen.findByRole('button', { name: 'Back up progress', busy: false });
    const [{ text }] = files.shareTextFile.mock.lastCall;
    expect(selectStoredSolveCount(parseBackup(text).state)).toBe(1);
  });

  it('reports a file that cannot be written', async () => {
    files.shareTextFile.mockRejectedValue(new Error('no space left on device'));

    await pressButton('Back up progress');

    expect(await screen.findByText('Couldn’t create the backup')).toBeVisible();
  });
});

describe('restore', () => {
  const chooseFile = (readText) => {
    files.pickFile.mockResolvedValue({ name: 'backup.json', byteCount: 1000, readText });
    return pressButton('Restore from a backup');
  };

  it('says what will be replaced', async () => {
    await chooseFile(async () => BACKUP_TEXT);

    expect(await screen.findByLabelText('Solves: 1 now, 3 in the backup')).toBeVisible();
  });

  it('replaces the data when confirmed', async () => {
    await chooseFile(async () => BACKUP_TEXT);

    await pressButton('Replace with backup');

    await screen.findByText('Backup restored');
    expect(await readSolveCount()).toBe(3);
  });

  it('keeps the data when cancelled', async () => {
    await chooseFile(async () => BACKUP_TEXT);

    await pressButton('Cancel');

    expect(await readSolveCount()).toBe(1);
  });

  it('explains a truncated file', async () => {
    await chooseFile(async () => BACKUP_TEXT.slice(0, 200));

    expect(await screen.findByText(/incomplete or damaged/)).toBeVisible();
  });

  it('explains a file that cannot be read', async () => {
    await chooseFile(() => Promise.reject(new Error('permission denied')));

    expect(await screen.findByText(/couldn’t be opened/)).toBeVisible();
  });
});
