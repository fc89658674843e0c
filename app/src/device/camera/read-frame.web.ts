import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the library fetches its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const canvas = document.createElement('canvas');
const pen = canvas.getContext('2d', { willReadFrequently: true });

/** The code in the part of the frame that the user sees. */
export async function readFrame(video: HTMLVideoElement): Promise<string[]> {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  if (!pen || !videoWidth || !clientWidth || !clientHeight) return [];
  // A label outside the preview, on the next hanger, must not be sold.
  const zoom = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  canvas.width = Math.ceil(clientWidth / zoom);
  canvas.height = Math.ceil(clientHeight / zoom);
  pen.drawImage(
    video,
    (canvas.width - videoWidth) / 2,
    (canvas.height - videoHeight) / 2,
  );
  const found = await readBarcodes(
    pen.getImageData(0, 0, canvas.width, canvas.height),
    {
      formats: ['Code128', 'Code39', 'EAN13', 'EAN8', 'UPCA', 'QRCode'],
      maxNumberOfSymbols: 1,
    },
  );
  return found.filter(code => code.isValid).map(code => code.text);
}
