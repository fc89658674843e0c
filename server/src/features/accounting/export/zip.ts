import { pipeline, Readable } from 'node:stream';
import { crc32, createDeflateRaw } from 'node:zlib';

import { Zip, type ZipInputFile } from 'fflate';

const DEFLATE = 8;
/** With room for the next few pages to be read while zlib works on one. */
const deflating = { level: 1, chunkSize: 65_536, highWaterMark: 262_144 };

export interface TextFile {
  name: string;
  text: AsyncIterable<string>;
}

/** Node's zlib is far faster than fflate's own, and works on another thread. */
function deflated(text: AsyncIterable<string>, entry: ZipInputFile): Readable {
  async function* counted() {
    for await (const page of text) {
      const bytes = Buffer.from(page);
      entry.size += bytes.length;
      entry.crc = crc32(bytes, entry.crc);
      yield bytes;
    }
  }
  // A failure reaches whoever reads the result.
  return pipeline(counted, createDeflateRaw(deflating), () => {});
}

async function* zipChunks(files: readonly TextFile[]) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for (const { name, text } of files) {
    const entry: ZipInputFile = {
      filename: name,
      compression: DEFLATE,
      size: 0,
      crc: 0,
    };
    zip.add(entry);
    for await (const chunk of deflated(text, entry)) {
      entry.ondata?.(null, chunk, false);
      yield* ready.splice(0);
    }
    entry.ondata?.(null, new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

/** A zip that is made as it is read, so that its size costs no memory. */
export const zipStream = (files: readonly TextFile[]): Readable =>
  Readable.from(zipChunks(files), { objectMode: false });
