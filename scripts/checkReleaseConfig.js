// Gradle and Xcode run this with plain Node before a release build. A non-zero exit fails the build.
const fs = require('node:fs');
const path = require('node:path');
const { URL } = require('node:url');

// Only the syntax that the Gradle and Ruby parsers of react-native-config read identically.
const ASSIGNMENT_PATTERN = /^(?<name>\w+)\s*=\s*(?<quote>["']?)(?<value>[^\s"']*)\k<quote>$/;
const IGNORED_LINE_PATTERN = /^\s*(#|$)/;
const SETTING_NAMES = ['EMBERLOG_API_URL', 'GOOGLE_MAPS_API_KEY'];
const DEVELOPMENT_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2'];

function parseSettings(text) {
  const settings = {};
  text.split('\n').forEach((line, lineIndex) => {
    if (IGNORED_LINE_PATTERN.test(line)) {
      return;
    }
    const assignment = ASSIGNMENT_PATTERN.exec(line.trimEnd())?.groups;
    if (!assignment) {
      throw new Error(`line ${lineIndex + 1} must be NAME=value, with nothing after the value`);
    }
    if (!SETTING_NAMES.includes(assignment.name)) {
      throw new Error(
        `${assignment.name} is not an app setting and would be compiled into the app`,
      );
    }
    settings[assignment.name] = assignment.value;
  });
  return settings;
}

function validateApiUrl(value = '') {
  if (!value.startsWith('https://') || !URL.canParse(value)) {
    throw new Error(`EMBERLOG_API_URL must be an https:// address; received "${value}"`);
  }
  if (DEVELOPMENT_HOSTNAMES.includes(new URL(value).hostname)) {
    throw new Error(`EMBERLOG_API_URL must not be a development host; received "${value}"`);
  }
}

const configPath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
try {
  const text = fs.existsSync(configPath) ? fs.readFileSync(configPath, 'utf8') : '';
  validateApiUrl(parseSettings(text).EMBERLOG_API_URL);
} catch (error) {
  // Xcode lists output that starts with "error:" in the issue navigator.
  console.error(`error: invalid release configuration in ${configPath}: ${error.message}.`);
  console.error('See docs/phone-build.md.');
  process.exitCode = 1;
}
