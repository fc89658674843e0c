import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

export interface ZippedFile {
  name: string;
  text: Iterable<string> | AsyncIterable<string>;
}

/** A zip that is made as it is read, so that its size costs no memory. */
export function zipStream(files: readonly ZippedFile[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', error => output.destroy(error));
  for (const { name, text } of files) {
    zip.addReadStreamLazy(name, { compressionLevel: 1 }, open => {
      // yazl only pipes, which passes on neither a failure nor a dropped download.
      const input = Readable.from(text, { objectMode: false });
      const stop = () => input.destroy();
      output.once('close', stop);
      input.once('close', () => output.off('close', stop));
      input.on('error', error => output.destroy(error));
      open(null, input);
    });
  }
  zip.end();
  return output;
}
