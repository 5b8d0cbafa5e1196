import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import sirv from 'sirv';

const ROOT_DIRECTORY = join(__dirname, '../..');

/** Monday, May 24, 2027, 9:41 AM in America/Los_Angeles, the default zone of a test's home. */
const START_TIME = '2027-05-24T16:41:00Z';

type RunningServer = { url: string; stop: () => Promise<unknown> };

/** Serves the exported preview of the app. */
export async function startAppServer(): Promise<RunningServer> {
  const server = createServer(sirv(join(ROOT_DIRECTORY, 'dev/app/dist')));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    stop: () => once(server.close(), 'close'),
  };
}

/** Starts the dev server on an empty temporary database, with its clock at START_TIME. */
export async function startDevServer(): Promise<RunningServer> {
  const server = spawn(
    join(ROOT_DIRECTORY, '.local/bin/dev-server'),
    [
      '-temporary',
      '-no-seed',
      '-listen=127.0.0.1:0',
      `-start-time=${START_TIME}`,
    ],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(server, 'exit');
  const stop = () => {
    server.kill('SIGTERM');
    return exit;
  };
  for await (const line of createInterface(server.stdout)) {
    const url = line.match(/^Server: (\S+)/)?.[1];
    if (url) return { url, stop };
  }
  throw new Error(
    `dev server exited before listening: exit_code=${(await exit)[0]}`,
  );
}
