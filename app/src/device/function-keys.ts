/** Function keys, which neither a scanner nor typing can press by accident. */
export const keys = {
  cash: 'F1',
  tap: 'F2',
  terminal: 'F3',
  reader: 'F4',
  otherTender: 'F5',
  /** On the till, the cash handed over; on a payment, Accepted. */
  tendered: 'F6',
  accepted: 'F6',
  discount: 'F7',
  refused: 'F7',
  print: 'F7',
  email: 'F10',
  options: 'F10',
  park: 'F8',
  pay: 'F9',
  /** Apart from Pay, so that pressing that twice never hides the change. */
  next: 'F8',
} as const;
