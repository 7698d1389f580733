const { spawn } = require('node:child_process');
const path = require('node:path');
const readline = require('node:readline');

const axios = require('axios');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
// A Monday morning, before the shifts that the tests plan for the current week.
const START_TIME = '2026-11-09T06:00+01:00';

/** Starts one in-memory server for the whole run. Each test creates its own company in it. */
module.exports = async function startServer() {
  const server = spawn('.venv/bin/python', ['-m', 'dev', '--port', '0', '--no-seed'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServer = server;

  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    server.on('error', reject);
    server.on('exit', (code) => reject(new Error(`The server exited with code=${code}`)));
    readline.createInterface({ input: server.stdout }).on('line', (line) => {
      const match = /^Listening on (\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });

  process.env.TEST_CLOCK_OFFSET_MS = Date.parse(START_TIME) - Date.now();
  await axios.put(`${process.env.TEST_API_URL}/dev/clock`, { current_time: START_TIME });
};
