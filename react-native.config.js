module.exports = {
  dependencies: {
    // ML Kit uploads usage metrics, and iOS has no permission that could block them.
    // ios/QuoteROM/VisionTextRecognizer.mm takes its place.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
