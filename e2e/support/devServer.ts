import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilServing(url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline)
      throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs `task` against DEV_SERVER_URL if that is set, else against its own `npm run dev`. */
export async function runWithDevServer(task: (url: string) => Promise<void>): Promise<void> {
  if (process.env.DEV_SERVER_URL) return task(process.env.DEV_SERVER_URL);

  const port = await findFreePort();
  // Its own process group, so that stopping it also stops the processes that npm starts.
  const server = spawn('npm', ['run', '-s', 'dev', '--', '--port', String(port)], {
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1' },
  });
  const stopServer = (): void => void (server.pid && process.kill(-server.pid));
  process.once('exit', stopServer).once('SIGINT', () => process.exit(130));

  const url = `http://localhost:${port}`;
  try {
    await waitUntilServing(url);
    await task(url);
  } finally {
    process.off('exit', stopServer);
    stopServer();
  }
}
