import { runProgram, stopOnSignals } from '@brunoise/server/process';
import { openServices, startServer } from '@brunoise/server/start';
import { devSurroundings } from './surroundings';

await runProgram(async () => {
  const server = await startServer(await openServices(devSurroundings()));
  stopOnSignals(server);
  console.log(`The API is listening on port ${server.port}. Mail is printed here.`);
});
