/** `]C0`, `]E0`: a scanner may be set to name the kind of barcode first. */
const SYMBOLOGY_ID = /^\][A-Za-z][0-9A-Z]/;

/** A scan without what a scanner adds around the code. */
export const bareCode = (scanned: string): string =>
  scanned
    .replace(/\p{Cc}/gu, '')
    .trim()
    .replace(SYMBOLOGY_ID, '');

/** The last digit of an EAN or a UPC. */
function gtinCheck(digits: string): string {
  const total = [...digits]
    .reverse()
    .reduce((sum, digit, at) => sum + Number(digit) * (at % 2 ? 1 : 3), 0);
  return String((10 - (total % 10)) % 10);
}

const isGtin = (code: string) =>
  /^(\d{8}|\d{11,14})$/.test(code) &&
  code.endsWith(gtinCheck(code.slice(0, -1)));

/** A UPC-E is a UPC-A with its run of zeros left out. */
function expandUpcE(code: string): string {
  const [, system, d = '', check] = /^([01])(\d{6})(\d)$/.exec(code) ?? [];
  if (!system) return '';
  const last = Number(d[5]);
  if (last <= 2)
    return `${system}${d.slice(0, 2)}${last}0000${d.slice(2, 5)}${check}`;
  if (last <= 4)
    return `${system}${d.slice(0, last)}00000${d.slice(last, 5)}${check}`;
  return `${system}${d.slice(0, 5)}0000${last}${check}`;
}

function shortenUpcA(code: string): string[] {
  const digits = [
    code.slice(1, 3) + code.slice(8, 11) + code[3],
    `${code.slice(1, 4)}${code.slice(9, 11)}3`,
    `${code.slice(1, 5)}${code[10]}4`,
    code.slice(1, 6) + code[10],
  ];
  return digits
    .map(six => code[0] + six + code[11])
    .filter(short => expandUpcE(short) === code);
}

/** One product number has up to three leading zeros, or none once a spreadsheet has saved it. */
function gtinForms(gtin: string): string[] {
  const digits = gtin.replace(/^0+/, '');
  const padded = [8, 12, 13, 14].map(length => digits.padStart(length, '0'));
  const upcA = padded.find(form => form.length === 12);
  return [
    ...padded,
    ...(digits.length > 8 ? [digits] : []),
    ...(upcA ? shortenUpcA(upcA) : []),
  ];
}

/** The product numbers that a scan may hold. */
function gtinsIn(code: string): string[] {
  const inGs1 = /^\(?01\)?(\d{14})|^https?:\/\/.*\/01\/(\d{8,14})(?!\d)/i.exec(
    code,
  );
  // Books and magazines have two or five more digits beside the code.
  const beforeAddOn = /^(\d{12,13}) ?(?:\d{2}|\d{5})$/.exec(code);
  return [
    code,
    expandUpcE(code),
    inGs1?.[1] ?? inGs1?.[2],
    beforeAddOn?.[1],
  ].flatMap(found => (found && isGtin(found) ? found : []));
}

const withCapsLock = (code: string) =>
  code.replace(/\p{L}/gu, key =>
    key === key.toLowerCase() ? key.toUpperCase() : key.toLowerCase(),
  );

const inAnyCase = (code: string) => [
  code,
  withCapsLock(code),
  code.toUpperCase(),
  code.toLowerCase(),
];

/** Every form in which the code of this scan may be stored, the likeliest first. */
export function codeForms(scanned: string): string[] {
  const code = bareCode(scanned);
  // Code 39 and Codabar have start and stop characters, which some scanners send.
  const framed = /^\*(.+)\*$|^[A-D]([\d$:/.+-]{4,})[A-D]$/i.exec(code);
  const forms = [
    scanned.trim(),
    ...inAnyCase(code),
    ...inAnyCase(framed?.[1] ?? framed?.[2] ?? ''),
    ...gtinsIn(code).flatMap(gtinForms),
  ];
  return [...new Set(forms)].filter(Boolean);
}

/** The forms to look for if this may be the start of a label's number. */
export const codeStarts = (typed: string): string[] =>
  /^(?=.*\d)\S{4,64}$|^\p{L}+-\S*$/u.test(typed)
    ? [...new Set([typed, typed.toUpperCase()])]
    : [];
