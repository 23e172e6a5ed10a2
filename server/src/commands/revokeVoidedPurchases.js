import { createDatabase } from '../database.js';
import { recordRefund } from '../entitlement/refunds.js';
import { createVerifiers } from '../stores/createVerifiers.js';
import { runCommand } from './runCommand.js';

await runCommand(async (settings) => {
  const { google } = createVerifiers(settings);
  if (!google) throw new Error('GOOGLE_PACKAGE_NAME and GOOGLE_SERVICE_ACCOUNT_KEY are required.');

  const refunds = await google.listRefunds();
  const database = createDatabase(settings.DATABASE_URL, console);
  for (const refund of refunds) await recordRefund(database, 'google', refund);
  await database.close();
  console.log(`Voided purchases recorded: ${refunds.length}`);
});
