import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY, EXPORT_DIRECTORY, ROOT_DIRECTORY } from './paths';

const DIGEST_PATH = path.join(EXPORT_DIRECTORY, 'source-digest.txt');
const GENERATED_PATH_PATTERN = /^(dist|\.expo|node_modules)\b/;

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => !GENERATED_PATH_PATTERN.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile())
    .sort();
}

function computeSourceDigest() {
  const filePaths = [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...listSourceFiles(path.join(ROOT_DIRECTORY, 'src')),
    ...listSourceFiles(DEV_DIRECTORY),
  ];
  const hash = createHash('sha256');
  filePaths.forEach((filePath) => hash.update(filePath).update(readFileSync(filePath)));
  return hash.digest('hex');
}

/** Builds the dev entry for the browser, unless no source file has changed since the last build. */
export function exportPreview() {
  const sourceDigest = computeSourceDigest();
  if (existsSync(DIGEST_PATH) && readFileSync(DIGEST_PATH, 'utf8') === sourceDigest) return;

  const expoPath = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
  execFileSync(process.execPath, [expoPath, 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
  writeFileSync(DIGEST_PATH, sourceDigest);
}
