import { createOrganization, readCommand, USAGE } from './organizations/command';
import { realSurroundings, runProgram } from './process';
import { environment, readSettings } from './settings';
import { openServices } from './start';

await runProgram(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);
  const founding = readCommand(args);

  // The command listens on no port.
  const settings = readSettings({ ...environment(), PORT: '0' });
  const services = await openServices(realSurroundings(settings));
  const { orgId, mailFailure } = await createOrganization(services, founding);
  await services.database.close();

  console.log(`Created ${founding.name} (${orgId}).`);
  if (mailFailure === undefined) console.log(`Mailed the invite to ${founding.managerEmail}.`);
  else {
    console.warn(`The invite to ${founding.managerEmail} could not be mailed: ${mailFailure}
It stays queued, and the server sends it once SMTP_URL answers. Do not run this command again.`);
  }
});
