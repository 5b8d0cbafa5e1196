// Starts the dev server and then Expo. When either stops, or on Ctrl-C, both stop.
import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const serverPort = process.env.DEV_SERVER_PORT ?? '8080';
const appPort = process.env.DEV_APP_PORT ?? '8081';

/** @type {import('node:child_process').ChildProcess[]} */
const children = [];

/** @param {string} pathFromRoot */
function resolvePath(pathFromRoot) {
  return fileURLToPath(new URL(`../../${pathFromRoot}`, import.meta.url));
}

/** @param {number} exitCode */
function stopChildren(exitCode) {
  process.exitCode ??= exitCode;
  for (const child of children) child.kill('SIGTERM');
}

/** @param {import('node:child_process').ChildProcess} child */
function superviseChild(child) {
  child.on('exit', (exitCode) => stopChildren(exitCode ?? 0));
  children.push(child);
}

/**
 * `go run` does not forward SIGTERM, so the server is built and started separately.
 * @param {string} outputPath
 */
function buildServer(outputPath) {
  const result = spawnSync('go', ['build', '-o', outputPath, './dev/server'], {
    cwd: resolvePath('backend'),
    stdio: 'inherit',
  });
  if (result.error) console.error(`Cannot run go: ${result.error.message}`);
  if (result.status !== 0) process.exit(1);
}

/** @param {string} serverUrl */
function startExpo(serverUrl) {
  console.log(`App preview: http://localhost:${appPort}`);
  const expoPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const hostMode = process.env.DEV_HOST ? '--lan' : '--localhost';
  const expo = spawn(
    process.execPath,
    [expoPath, 'start', hostMode, '--port', appPort],
    {
      cwd: resolvePath('dev/app'),
      env: {
        EXPO_OFFLINE: '1',
        // Otherwise Expo picks an interface itself, which may be a VPN's or a container bridge.
        REACT_NATIVE_PACKAGER_HOSTNAME: process.env.DEV_HOST,
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
      stdio: 'inherit',
    },
  );
  superviseChild(expo);
}

const serverPath = resolvePath('.local/bin/dev-server');
buildServer(serverPath);

const server = spawn(serverPath, ['-listen', `${host}:${serverPort}`], {
  cwd: resolvePath('backend'),
  stdio: ['ignore', 'pipe', 'inherit'],
});
superviseChild(server);
createInterface(server.stdout).on('line', (line) => {
  console.log(line);
  const serverUrl = line.match(/^Server: +(\S+)/)?.[1];
  if (serverUrl) startExpo(serverUrl);
});

process.on('SIGINT', () => stopChildren(0));
process.on('SIGTERM', () => stopChildren(0));
