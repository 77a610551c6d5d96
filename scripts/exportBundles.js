// Exports the iOS and Android release bundles to dist/, and fails if they contain development code.
const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|server|test|node_modules\/react-native-web)\/|\.test\.js$/;

const exportBundles = () => {
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
};

const readOutputFile = (filePath) => readFileSync(path.join(OUTPUT_DIRECTORY, filePath));

const checkBundle = (platform, bundlePath, demoLogins) => {
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));
  if (!sources.includes('/App.js')) {
    throw new Error(`${bundlePath}.map does not list /App.js, so its sources cannot be checked`);
  }

  const credentials = demoLogins.flatMap(({ email, password }) => [email, password]);
  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    ...credentials.filter((credential) => bundle.includes(credential)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code or data: ${findings.join(', ')}`);
  }

  const megabytes = (bundle.length / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no dev code or test login`);
};

const main = async () => {
  const { DEMO_LOGINS } = await import('../server/dev/demo/seedDemo.js');
  exportBundles();
  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    checkBundle(platform, bundle, DEMO_LOGINS);
  }
};

main();
