import { screen } from '@testing-library/react-native';
import { createImportAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { parseTimerExport } from '../../../domain/timerExports/parseTimerExport';

it.each([
  ['Export for csTimer', 'csTimer'],
  ['Export for a spreadsheet', 'Quarterturn'],
])(
  '%s shares every solve of every session, also beyond the free limit',
  async (name, timerName) => {
    await seedStorage([createImportAction(150), createImportAction(2, 'second')]);
    const { services } = await renderApp({ route: 'Import' });

    await pressButton(name);

    await screen.findByRole('button', { name, busy: false });
    const [{ text }] = services.files.shareTextFile.mock.lastCall;
    const result = parseTimerExport(text);
    expect(result.timerName).toBe(timerName);
    expect(result.sessions.map(({ solves }) => solves.length)).toEqual([150, 2]);
  },
);

it('says that there is nothing to export on a fresh install', async () => {
  await renderApp({ route: 'Import' });

  expect(screen.getByText('No solves to export yet')).toBeVisible();
});
