/** How this till prints. Each device has its own. */
export interface PrinterSettings {
  via: 'system' | 'network' | 'bridge';
  /** For `network`: the printer's address on the shop's network. */
  host: string;
  port: number;
  /** For `bridge`. */
  bridgeId: string | null;
  /** Characters on a line of ESC/POS. */
  columns: number;
  opensDrawer: boolean;
  printsEverySale: boolean;
}

export const defaultPrinter: PrinterSettings = {
  via: 'system',
  host: '',
  port: 9100,
  bridgeId: null,
  // It fits every 80 mm printer, where 48 would spill over on some.
  columns: 42,
  opensDrawer: false,
  printsEverySale: false,
};
