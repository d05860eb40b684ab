const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cargo's output is several gigabytes and holds no JavaScript.
  resolver: { blockList: [/[\\/]server[\\/]target[\\/]/] },
});
