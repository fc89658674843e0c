// Builds dist/: the web app, and the command with all but its native modules.
// A part whose sources have not changed is left as it is.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { bundleServer } from './bundle-server';

const notSource =
  /^(node_modules|android|ios|storybook-static|\..*)$|\.(test|stories)\.tsx?$/;

function filesIn(place: string): string[] {
  if (!fs.statSync(place).isDirectory()) return [place];
  return fs
    .readdirSync(place)
    .filter(name => !notSource.test(name))
    .flatMap(name => filesIn(path.join(place, name)));
}

async function rebuild(
  part: string,
  source: string,
  make: (outDir: string) => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  const sources = [source, 'domain/src', 'packages', 'scripts', 'package.json'];
  if (fs.existsSync('package-lock.json')) sources.push('package-lock.json');
  for (const file of sources.flatMap(filesIn))
    hash.update(file).update(fs.readFileSync(file));
  const digest = hash.digest('hex');
  const outDir = path.join('dist', part);
  const stamp = path.join(outDir, '.sources');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;
  console.error(`Building ${outDir}`);
  fs.rmSync(outDir, { recursive: true, force: true });
  await make(outDir);
  fs.writeFileSync(stamp, digest);
}

async function buildWeb(outDir: string): Promise<void> {
  // To standard error, so that `npm pack` prints only its tarball's name.
  execSync('npm run --silent build --workspace app -- --logLevel warn', {
    stdio: ['ignore', 2, 2],
  });
  const compressible = filesIn(outDir).filter(file =>
    /\.(js|css|html|wasm|ttf|svg)$/.test(file),
  );
  await Promise.all(
    compressible.map(async file => {
      const bytes = fs.readFileSync(file);
      // The best quality is slow, so it is kept for what the sign-in page loads.
      const quality = /^index-.*\.js$/.test(path.basename(file)) ? 11 : 9;
      const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
      fs.writeFileSync(
        `${file}.br`,
        await promisify(brotliCompress)(bytes, { params }),
      );
      fs.writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

await rebuild('server', 'server/src', bundleServer);
await rebuild('web', 'app', buildWeb);
