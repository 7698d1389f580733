// Fails if an exported phone bundle holds a module from dev/. Takes the export directory.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|__tests__)\//;

function listSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

for (const platform of PLATFORMS) {
  const sources = listSources(process.argv[2], platform);
  // Guards against a change in the form of the paths, which would make the next check pass.
  if (!sources.includes('/src/device/index.js')) {
    throw new Error(`The ${platform} source map does not list /src/device/index.js`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
