import { i18n } from '@app/language/i18n';

import { saveFile } from './files';

const type = 'application/pdf';
const LOAD_MS = 5000;

/** Kept until the next print: the dialog closes if its frame goes. */
let lastFrame: HTMLIFrameElement | undefined;

/** Headless Chromium has no print dialog, and its page crashes on being asked for one. */
const isUnattended = () =>
  navigator.webdriver || navigator.userAgent.includes('Headless');

/**
 * Safari prints a frame's PDF as a blank page, and says nothing. An iPad with a
 * trackpad passes for a Mac, and every browser on it is Safari inside.
 */
const isSafari = () => navigator.vendor.startsWith('Apple');

/** Phones' browsers print a frame's first page at best. */
const printsFrames = () =>
  navigator.pdfViewerEnabled &&
  !isUnattended() &&
  !isSafari() &&
  matchMedia('(any-pointer: fine)').matches;

async function printInFrame(bytes: Uint8Array): Promise<void> {
  if (lastFrame) URL.revokeObjectURL(lastFrame.src);
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.title = i18n.t('Document to print');
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText =
    'position:fixed;width:1px;height:1px;opacity:0;border:0';
  frame.src = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  await new Promise((resolve, reject) => {
    frame.onload = resolve;
    setTimeout(reject, LOAD_MS);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  // The till must go on hearing its keyboard scanner.
  frame.blur();
}

/** Opens the print dialog, or downloads the PDF where the browser has none for it. */
export function printPdf(file: {
  name: string;
  bytes: Uint8Array;
}): Promise<void> {
  const download = () => saveFile({ ...file, type });
  return printsFrames() ? printInFrame(file.bytes).catch(download) : download();
}
