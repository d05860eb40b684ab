function loadBuildConfig(platform, nativeConfig) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('react-native-config', () => nativeConfig);
  return require('../../src/config/buildConfig');
}

test.each([
  ['ios', undefined, 'http://127.0.0.1:8080'],
  ['android', undefined, 'http://10.0.2.2:8080'],
  ['android', '', 'http://10.0.2.2:8080'],
  ['android', 'https://api.example.com', 'https://api.example.com'],
  ['ios', 'https://api.example.com/ ', 'https://api.example.com'],
])('on %s, EMBERLOG_API_URL %j selects %s', (platform, value, expectedUrl) => {
  expect(loadBuildConfig(platform, { EMBERLOG_API_URL: value }).API_URL).toBe(expectedUrl);
});

test.each([
  [undefined, false],
  ['', false],
  ['maps-key', true],
])('GOOGLE_MAPS_API_KEY %j sets HAS_GOOGLE_MAPS_API_KEY to %s', (value, expectedHasKey) => {
  const buildConfig = loadBuildConfig('android', { GOOGLE_MAPS_API_KEY: value });

  expect(buildConfig.HAS_GOOGLE_MAPS_API_KEY).toBe(expectedHasKey);
});
