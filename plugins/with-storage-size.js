const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** On Android, AsyncStorage refuses every write past 6 MB, which is under 3,000 runs. */
module.exports = (/** @type {import('expo/config').ExpoConfig} */ config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((line) => line.type !== 'property' || line.key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: '200' }];
    return mod;
  });
