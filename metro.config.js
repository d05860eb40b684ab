const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Selects Kysely's CommonJS export. Its ES build has a computed `import()`, which Metro rejects. */
function resolveRequest(context, moduleName, platform) {
  const requestContext = moduleName === 'kysely' ? { ...context, isESMImport: false } : context;
  return context.resolveRequest(requestContext, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Cargo's output is several gigabytes and holds no JavaScript.
    blockList: [/[\\/]server[\\/]target[\\/]/],
    resolveRequest,
  },
});
