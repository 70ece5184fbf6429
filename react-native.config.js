// ML Kit has no build for the iOS simulator on Apple silicon: see docs/phones.md.
const withoutTextReader = {
  '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
};

module.exports = {
  dependencies:
    process.env.TEMAVIA_IOS_SIMULATOR === '1' ? withoutTextReader : {},
};
