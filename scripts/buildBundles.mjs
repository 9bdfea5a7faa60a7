/**
 * Builds and compiles both release bundles with the options of the Xcode and Gradle builds.
 * Fails when one holds development code or exceeds MAX_BYTECODE_BYTES.
 */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const MAX_BYTECODE_BYTES = 6_500_000;
const FORBIDDEN_MODULE =
  /^(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin'};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));
const formatSize = filePath =>
  `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

function buildBundle(platform, bundlePath) {
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      ...['--platform', platform],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
      ...['--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', `${bundlePath}.map`],
      ...['--assets-dest', path.dirname(bundlePath)],
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
}

function findDevelopmentContent(bundlePath) {
  const modulePaths = readJson(`${bundlePath}.map`).sources.map(source =>
    path.relative('.', source),
  );
  const code = readFileSync(bundlePath, 'utf8');
  const credentials = readJson('dev/logins.json').flatMap(
    ({username, password}) => [username, password],
  );
  return [
    ...modulePaths.filter(modulePath => FORBIDDEN_MODULE.test(modulePath)),
    ...new Set(credentials.filter(credential => code.includes(credential))),
  ];
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    HERMESC,
    [
      ...['-O', '-w', '-emit-binary', '-output-source-map'],
      ...['-out', bytecodePath, bundlePath],
    ],
    {stdio: 'inherit'},
  );
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  buildBundle(platform, bundlePath);

  const developmentContent = findDevelopmentContent(bundlePath);
  if (developmentContent.length > 0) {
    exitWithError(
      `The ${platform} bundle holds development code or logins:\n${developmentContent.join('\n')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatSize(bundlePath)} of JavaScript, ${formatSize(bytecodePath)} of Hermes bytecode`,
  );
  if (statSync(bytecodePath).size > MAX_BYTECODE_BYTES) {
    exitWithError(
      `The ${platform} bytecode exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
}
