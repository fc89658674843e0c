// Makes the release bundles for both phones and compiles them as Hermes would.
// It needs neither Xcode nor the Android SDK, and catches web-only imports.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const app = path.resolve(__dirname, '..');
const folderOf = name => path.dirname(require.resolve(`${name}/package.json`));
const hermesBinaries = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermes = path.join(
  folderOf('hermes-compiler'),
  'hermesc',
  hermesBinaries[process.platform],
);
const cli = path.join(folderOf('react-native'), 'cli.js');
const run = (command, args) =>
  execFileSync(command, args, { cwd: app, stdio: 'inherit' });

for (const platform of ['ios', 'android']) {
  const folder = path.join(app, 'dist', platform);
  const source = path.join(folder, 'index.js');
  const bytecode = path.join(folder, 'index.hbc');
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    cli,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${source}`,
    `--assets-dest=${folder}`,
  ]);
  run(hermes, ['-O', '-w', '-emit-binary', '-out', bytecode, source]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}
