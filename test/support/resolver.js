const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** The CommonJS build of bottom-sheet throws in Jest, so use its source, as Metro does. */
function preferBottomSheetSource(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = function resolveModule(request, options) {
  return resolveWithReanimated(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWithPreset(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: preferBottomSheetSource,
      }),
  });
};
