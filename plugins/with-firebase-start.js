const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

/** Firebase's own plugin finds nowhere to start it in this Expo's AppDelegate, and only warns. */
module.exports = (/** @type {import('expo/config').ExpoConfig} */ config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('FirebaseApp.configure()')) return mod;
    if (!LAUNCH.test(contents))
      throw new Error('The AppDelegate has no didFinishLaunchingWithOptions to start Firebase in');
    const imports = contents.includes('import FirebaseCore') ? '' : 'import FirebaseCore\n';
    mod.modResults.contents = imports + contents.replace(LAUNCH, '$&    FirebaseApp.configure()\n');
    return mod;
  });
