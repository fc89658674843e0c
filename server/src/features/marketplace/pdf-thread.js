// Plain JavaScript, since a thread starts from this very file, in the source
// tree as in the bundle. `pdf-text.ts` imports it only to learn where it is.
import { parentPort, workerData } from 'node:worker_threads';

export const threadUrl = import.meta.url;

async function read({ pdf, maxPages }) {
  const { extractText, getDocumentProxy } = await import('unpdf');
  const document = await getDocumentProxy(pdf, { verbosity: 0 });
  if (document.numPages > maxPages) return { problem: 'long' };
  // Without text, as in a scan, the file is kept and the user types its figures.
  const { text } = await extractText(document).catch(() => ({ text: [] }));
  return { text: text.join('\n') };
}

if (workerData?.pdf) {
  void read(workerData)
    .catch(error => ({
      problem: error.name === 'PasswordException' ? 'locked' : 'damaged',
    }))
    .then(result => parentPort.postMessage(result));
}
