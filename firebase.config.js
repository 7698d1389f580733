const { existsSync } = require('node:fs');
const path = require('node:path');

function findFile(configuredPath, defaultPath) {
  if (configuredPath) return configuredPath;
  return existsSync(path.join(__dirname, defaultPath)) ? defaultPath : undefined;
}

/** Firebase is optional. A platform links it only when its Google service file is present. */
function findFirebaseFiles() {
  return {
    android: findFile(process.env.GOOGLE_SERVICES_JSON, './google-services.json'),
    ios: findFile(process.env.GOOGLE_SERVICE_INFO_PLIST, './GoogleService-Info.plist'),
  };
}

module.exports = { findFirebaseFiles };
