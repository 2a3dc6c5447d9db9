// Builds the release bundle of each platform, and checks its size and its sources.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 4_500_000;

for (const platform of ['android', 'ios']) {
  const bundlePath = `build/${platform}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  execFileSync('react-native', [
    'bundle',
    '--dev=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

  const {size} = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} has ${size} bytes; the budget is ${MAX_BUNDLE_BYTES}`);
  }
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSource = sources.find(source => source.startsWith(path.join(__dirname, path.sep)));
  if (devSource) {
    throw new Error(`${bundlePath} contains ${devSource}`);
  }
  console.log(`${bundlePath}: ${(size / 1_000_000).toFixed(2)} MB`);
}
