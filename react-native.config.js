// Firebase's native code will not build without its services files, so it is linked only when asked for.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies:
    process.env.EXPO_PUBLIC_CRASHLYTICS === 'on'
      ? {}
      : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
