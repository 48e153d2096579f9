const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB cap on AsyncStorage, which one group with a long history would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: String(megabytes) }] };
  });
