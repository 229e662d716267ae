const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Resolves react-native-gesture-handler to its "react-native" field, as Metro does.
 * The worklets Babel plugin does not detect gesture callbacks in the CommonJS build.
 */
const filterPackage = manifest => ({
  ...manifest,
  main: manifest['react-native'] ?? manifest.main,
});

module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    request.startsWith('react-native-gesture-handler')
      ? {...options, packageFilter: filterPackage}
      : options,
  );
