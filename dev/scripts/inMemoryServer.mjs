import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PYTHON_PATH = process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/**
 * Starts `python -m dev` and resolves once it listens. Port 0 picks a free port.
 *
 * @param {object} options
 * @param {string} options.rootDirectory
 * @param {number} [options.port]
 * @param {boolean} [options.isSeeded] Whether the server starts with the sample companies.
 * @param {(text: string) => void} [options.onOutput]
 */
export async function startInMemoryServer({ rootDirectory, port = 0, isSeeded = true, onOutput }) {
  const serverDirectory = path.join(rootDirectory, 'server');
  const pythonPath = path.join(serverDirectory, PYTHON_PATH);
  if (!existsSync(pythonPath)) {
    throw new Error(`The server's packages are not installed. Run:\n\n  ${INSTALL_COMMAND}\n`);
  }

  const seedOption = isSeeded ? '--seed' : '--no-seed';
  const child = spawn(pythonPath, ['-u', '-m', 'dev', '--port', String(port), seedOption], {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitPromise = once(child, 'close');

  const url = await new Promise((resolve, reject) => {
    let startupOutput = '';
    let listeningUrl;
    function handleOutput(chunk) {
      if (listeningUrl) return onOutput?.(String(chunk));
      startupOutput += chunk;
      listeningUrl = startupOutput.match(/Listening on (http:\S+)\s/)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    exitPromise.then(([exitCode]) => {
      reject(new Error(`The server exited with code ${exitCode}:\n${startupOutput}`));
    }, reject);
  });

  async function stop() {
    child.kill('SIGINT');
    await exitPromise;
  }

  return { url, exitPromise, stop };
}
