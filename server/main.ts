import { fileURLToPath } from 'node:url';
import { realSurroundings, runProgram, stopOnSignals } from './process';
import { environment, readSettings } from './settings';
import { openServices, startServer } from './start';

await runProgram(async () => {
  const services = await openServices(realSurroundings(readSettings(environment())));
  const server = await startServer(services, fileURLToPath(new URL('../web', import.meta.url)));
  stopOnSignals(server);
  services.log.info(
    `Brunoise is listening on port ${server.port} for ${services.settings.PUBLIC_URL}`,
  );
});
