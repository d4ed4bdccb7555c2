const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedRoot = __dirname.replace(/[^\w]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Tools create and delete directories here, which crashes Metro's file watcher.
    // Metro tests both absolute and relative paths.
    blockList: new RegExp(`^(${escapedRoot}.)?(\\.cache|test-results)`),
  },
});
