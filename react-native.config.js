const { findFirebaseFiles } = require('./firebase.config');

// Linked without its service file, Firebase fails the build or crashes at launch.
const unlinkedPlatforms = Object.entries(findFirebaseFiles())
  .filter(([, filePath]) => !filePath)
  .map(([platform]) => [platform, null]);
const firebaseConfig = { platforms: Object.fromEntries(unlinkedPlatforms) };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseConfig,
    '@react-native-firebase/crashlytics': firebaseConfig,
  },
};
