import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createTestDatabase, openTestServices } from './database';

export async function freePort() {
  const probe = createServer().listen(0);
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A real SMTP server on this machine that keeps what it receives. */
export async function startMailServer(port = 0, mails = []) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, done) {
      const { to, subject, text, html } = await PostalMime.parse(
        Buffer.concat(await stream.toArray()),
      );
      mails.push({ to: to[0].address, subject, text, html });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    mails,
    port: smtp.server.address().port,
    stop: () => new Promise((done) => smtp.close(done)),
  };
}

/** Runs a command that starts a server, until that server listens. */
export async function launch(command, args, env) {
  const child = spawn(command, args, { env: { ...process.env, ...env } });
  const exited = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      if (String(chunk).includes('is listening')) resolve();
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    void exited.then(() => reject(new Error(`The server ended:\n${output}`)));
  });
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { pid: child.pid, output: () => output, stop };
}

/** Runs what `npm run build` made, as `npm start` does. */
export function spawnServer(env, nodeOptions = []) {
  const args = [...nodeOptions, '--enable-source-maps', 'dist/server/main.mjs'];
  return launch(process.execPath, args, env);
}

/** The production build with a database and a mail server of its own. */
export async function startProduction(moreEnv = {}, nodeOptions = []) {
  const [database, smtp, port] = await Promise.all([
    createTestDatabase(),
    startMailServer(),
    freePort(),
  ]);
  const url = `http://localhost:${port}`;
  const env = {
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'Brunoise <brunoise@example.com>',
    ...moreEnv,
  };
  const { services } = await openTestServices(database.url, { settings: { PUBLIC_URL: url } });
  const server = {
    url,
    env,
    smtp,
    services,
    mails: smtp.mails,
    process: await spawnServer(env, nodeOptions),
    async stop() {
      await Promise.all([server.process.stop(), services.database.close()]);
      await Promise.all([server.smtp.stop(), database.drop()]);
    },
  };
  return server;
}
