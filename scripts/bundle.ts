// Checks the phone build as far as possible without Xcode or the Android SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type PhonePlatform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> } | undefined>;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundle');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', '__tests__', 'e2e', 'bench'];
const HERMESC_BY_HOST: Partial<Record<string, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the standard output of the command. */
function runReactNative(command: string, options: Record<string, string> = {}): string {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native', 'cli.js');
  const cliArguments = [cliPath, command, ...Object.entries(options).flat()];
  const { status, stdout } = spawnSync(process.execPath, cliArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw new Error(`react-native ${command} exited with status ${status}:\n${stdout}`);
  }
  return stdout;
}

function listNativeLibraries(): string[] {
  const { dependencies } = readJson<{ dependencies: Record<string, string> }>(
    path.join(PROJECT_DIRECTORY, 'package.json'),
  );
  return Object.keys(dependencies).filter(name =>
    PLATFORMS.some(platform => existsSync(path.join(MODULES_DIRECTORY, name, platform))),
  );
}

function checkAutolinking(): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const libraries = listNativeLibraries();
  for (const platform of PLATFORMS) {
    const unlinkedLibraries = libraries.filter(name => !dependencies[name]?.platforms[platform]);
    if (unlinkedLibraries.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinkedLibraries.join(', ')}`);
    }
  }
  console.log(`${libraries.length} native libraries are autolinked on both platforms`);
}

function checkBundledModules(sourceMapPath: string): void {
  const developmentModules = readJson<{ sources: string[] }>(sourceMapPath)
    .sources.map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source => DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(name + path.sep)));
  if (developmentModules.length > 0) {
    throw new Error(`Development modules in the release bundle: ${developmentModules.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no executable for ${process.platform}`);
  }
  const compilerPath = path.join(MODULES_DIRECTORY, 'hermes-compiler', 'hermesc', executable);
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function buildBundle(platform: PhonePlatform): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = path.join(directory, 'index.bundle.map');
  const bytecodePath = path.join(directory, 'index.hbc');

  mkdirSync(directory, { recursive: true });
  runReactNative('bundle', {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': directory,
  });
  checkBundledModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMb} MB`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
PLATFORMS.forEach(buildBundle);
