export interface Address {
  host: string;
  port: number;
}

export interface LineEvents {
  onData(bytes: Uint8Array): void;
  /** The other side hung up, or the line broke. */
  onClose(): void;
}

/** An open TCP connection. */
export interface Line {
  write(bytes: Uint8Array): void;
  /** Hangs up once what was written has left. */
  close(): void;
}

/** Opens a line, and rejects if nothing answers within `CONNECT_MS`. */
export type Connect = (address: Address, events: LineEvents) => Promise<Line>;

export const CONNECT_MS = 5000;
