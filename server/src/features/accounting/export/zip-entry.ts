import { constants, deflateRawSync } from 'node:zlib';

import { ZipPassThrough } from 'fflate';

const DEFLATE = 8;

/** A file of a zip, compressed by Node's zlib, which is far faster than fflate's own. */
export class ZipEntry extends ZipPassThrough {
  override compression = DEFLATE;

  // Flushed chunks that follow one another make one valid stream.
  protected override process(chunk: Uint8Array, final: boolean): void {
    const finishFlush = final ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    this.ondata(null, deflateRawSync(chunk, { level: 1, finishFlush }), final);
  }
}
