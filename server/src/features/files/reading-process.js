// Plain JavaScript, since a process starts from this very file, in the source
// tree as in the bundle. `read-apart.ts` imports it only to learn where it is.
import { parentPort, Worker, workerData } from 'node:worker_threads';

export const programUrl = import.meta.url;
export const ROLE = '--read-one-file';

async function readPdf({ bytes, maxPages, maxCharacters }) {
  const { extractText, getDocumentProxy } = await import('unpdf');
  const document = await getDocumentProxy(bytes, { verbosity: 0 });
  if (document.numPages > maxPages) return { problem: 'tooLong' };
  // Without text, as in a scan, the file is kept and the user types its figures.
  const { text } = await extractText(document).catch(() => ({ text: [] }));
  return { value: text.join('\n').slice(0, maxCharacters) };
}

function numberText(value, format = '') {
  // A spreadsheet keeps 15 digits, so a longer code is damaged and must look it.
  if (Math.abs(value) >= 1e15) return value.toExponential(5).toUpperCase();
  const plain = number => String(Number(number.toFixed(8)));
  if (/0 ?%/.test(format.replaceAll('\\ ', '')))
    return `${plain(value * 100)}%`;
  const text = plain(value);
  // Codes and phone numbers owe their leading zeros to their format.
  if (/^[0#][0#\\" .-]*$/.test(format) && !/^[0#]*\.0+$/.test(format))
    return text.padStart(format.replace(/[^0]/g, '').length, '0');
  // With a fourth decimal, three cannot be taken for thousands.
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

function dateText(date) {
  const [day, time] = new Date(Math.round(date.getTime() / 1000) * 1000)
    .toISOString()
    .split(/[T.]/);
  if (day < '1905') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function cellText(value, format) {
  if (typeof value === 'number') return numberText(value, format);
  return value instanceof Date ? dateText(value) : String(value ?? '');
}

/** A name merged over several rows belongs to each of them that holds something. */
function fillMerged(rows, merges = []) {
  const filled = rows.map(cells => cells.some(Boolean));
  for (const { startRow, endRow, startCol } of merges) {
    for (let row = startRow + 1; row <= endRow && row < rows.length; row += 1)
      if (filled[row]) rows[row][startCol] = rows[startRow][startCol];
  }
  return rows;
}

async function xlsxSheets(bytes) {
  const { readXlsx } = await import('hucre/xlsx');
  const { sheets } = await readXlsx(bytes, {
    readStyles: true,
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
  });
  return sheets.map(({ name, rows, cells, merges }) => {
    const texts = rows.map((values, row) =>
      values.map((value, column) =>
        cellText(value, cells?.get(`${row},${column}`)?.style?.numFmt),
      ),
    );
    return { name, rows: fillMerged(texts, merges) };
  });
}

// The library's other reader of this format passes over grouped and repeated heading rows.
async function odsSheets(bytes) {
  const { streamOdsRows } = await import('hucre/ods');
  const sheets = [];
  for await (const { sheetIndex, index, values } of streamOdsRows(bytes)) {
    sheets[sheetIndex] ??= { name: String(sheetIndex + 1), rows: [] };
    sheets[sheetIndex].rows[index] = values.map(value => cellText(value));
  }
  return sheets.filter(Boolean);
}

async function readWorkbook({ bytes, maxUnpacked, maxSheets }) {
  const { unzipSync } = await import('fflate');
  const parts = new Map();
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => void parts.set(name, originalSize),
  });
  let unpacked = 0;
  for (const [name, size] of parts) if (name.endsWith('.xml')) unpacked += size;
  if (unpacked > maxUnpacked) return { problem: 'tooLong' };

  const read = parts.has('content.xml') ? odsSheets : xlsxSheets;
  const sheets = (await read(bytes)).filter(({ rows }) =>
    rows.some(cells => cells.some(Boolean)),
  );
  if (sheets.length > maxSheets) return { problem: 'tooLong' };
  const quoted = cell => cell && `"${cell.replaceAll('"', '""')}"`;
  const value = sheets.map(({ name, rows }) => {
    const lines = rows.map(cells => cells.map(quoted).join());
    return { name, bytes: new TextEncoder().encode(lines.join('\n')) };
  });
  // One long text can stand in many cells.
  const size = value.reduce((sum, sheet) => sum + sheet.bytes.length, 0);
  return size > maxUnpacked ? { problem: 'tooLong' } : { value };
}

/** The reading goes to a thread, so that this one is free to watch the memory. */
function watchReading({ bytes, maxMemory, ...job }) {
  const end = () => process.kill(process.pid, 'SIGKILL');
  const own = new Uint8Array(bytes);
  new Worker(new URL(programUrl), {
    workerData: { ...job, bytes: own, role: ROLE },
    transferList: [own.buffer],
    execArgv: [],
  }).once('message', reading => process.send(reading));
  setInterval(() => process.memoryUsage.rss() > maxMemory && end(), 1);
  process.once('disconnect', end);
}

if (workerData?.role === ROLE) {
  const read = { pdf: readPdf, workbook: readWorkbook }[workerData.format];
  void read(workerData)
    .catch(({ name }) => ({
      problem: name === 'PasswordException' ? 'locked' : 'damaged',
    }))
    .then(reading => parentPort.postMessage(reading));
} else if (process.argv[2] === ROLE) process.once('message', watchReading);
