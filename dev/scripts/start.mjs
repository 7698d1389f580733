// `npm run dev`: starts the in-memory server and the preview. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { startInMemoryServer } from './inMemoryServer.mjs';

const DEFAULT_SERVER_PORT = 8000;
const DEFAULT_PREVIEW_PORT = 8081;
const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));

function isPortFree(port, host) {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });
}

async function findFreePort(firstPort) {
  let port = firstPort;
  while (!(await isPortFree(port)) || !(await isPortFree(port, '127.0.0.1'))) port += 1;
  return port;
}

function startPreview(port, apiUrl) {
  const expoPath = path.join(rootDirectory, 'node_modules/expo/bin/cli');
  const expoArguments = ['start', '--port', String(port), ...process.argv.slice(2)];
  return spawn(process.execPath, [expoPath, ...expoArguments], {
    cwd: path.join(rootDirectory, 'dev'),
    // Without a terminal for input, Expo neither clears the screen nor captures Ctrl-C.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

async function waitUntilReachable(url) {
  while (!(await fetch(url).catch(() => null))) await sleep(300);
}

async function printSummary(previewUrl, apiUrl) {
  const { items: accounts } = await (await fetch(`${apiUrl}/dev/accounts`)).json();
  const lines = accounts.map(
    ({ role, email, password }) => `    ${role.padEnd(11)} ${email.padEnd(42)} ${password}`,
  );
  console.log(`\n  Test logins\n${lines.join('\n')}`);
  console.log(`\n  Preview  ${previewUrl}\n  API      ${apiUrl}\n\n  Ctrl-C stops both.\n`);
}

const server = await startInMemoryServer({
  rootDirectory,
  port: await findFreePort(DEFAULT_SERVER_PORT),
  onOutput: (text) => process.stdout.write(text),
}).catch((error) => {
  console.error(error.message);
  process.exit(1);
});
const previewPort = await findFreePort(DEFAULT_PREVIEW_PORT);
const preview = startPreview(previewPort, server.url);
const previewExitPromise = once(preview, 'exit');

const previewUrl = `http://localhost:${previewPort}`;
waitUntilReachable(`${previewUrl}/status`).then(() => printSummary(previewUrl, server.url));

const exitCode = await Promise.race([
  once(process, 'SIGINT').then(() => 0),
  once(process, 'SIGTERM').then(() => 0),
  server.exitPromise.then(([code]) => code),
  previewExitPromise.then(([code]) => code),
]);
preview.kill();
await Promise.all([server.stop(), previewExitPromise]);
process.exit(exitCode ?? 0);
