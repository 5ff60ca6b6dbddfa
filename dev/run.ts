import { networkInterfaces } from 'node:os';
import { runProgram } from '@brunoise/server/process';
import { openServices } from '@brunoise/server/start';
import concurrently from 'concurrently';
import qrcode from 'qrcode-terminal';
import { ensureDatabase } from './databases';
import { seedDemo } from './demo/seed';
import { devSurroundings } from './surroundings';

await runProgram(async () => {
  const surroundings = devSurroundings();
  const { DATABASE_URL, PORT, PUBLIC_URL } = surroundings.settings;
  await ensureDatabase(DATABASE_URL);
  const services = await openServices(surroundings);
  await seedDemo(services);
  await services.database.close();

  const appPort = new URL(PUBLIC_URL).port;
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === 'IPv4' && !link.internal);
  const phoneUrl = `exp://${lan?.address ?? 'localhost'}:${appPort}`;
  qrcode.generate(phoneUrl, { small: true });
  console.log(`In a browser: ${PUBLIC_URL}\nOn a phone:   scan the code, or open ${phoneUrl}\n`);

  const expo = {
    API_PORT: PORT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const { result } = concurrently(
    [
      { name: 'server', command: 'tsx watch --clear-screen=false dev/server.ts' },
      { name: 'app', command: `expo start --port ${appPort}`, cwd: import.meta.dirname, env: expo },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
});
