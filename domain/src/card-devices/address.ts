import { z } from 'zod';

const NAME = /^[a-z\d][a-z\d-]*(\.[a-z\d][a-z\d-]*)*\.?$/i;
/** Systems read such a name as a number: `192.168.1` is 192.168.0.1, and `010` is 8. */
const ENDS_IN_NUMBER = /(^|\.)(\d+|0x[\da-f]*)\.?$/i;

/** An IPv4 address written in full, or a host's name. */
export const isHost = (host: string): boolean =>
  ENDS_IN_NUMBER.test(host)
    ? z.ipv4().safeParse(host).success
    : NAME.test(host);

export interface Address {
  host: string;
  port: number;
}

export const addressText = ({ host, port }: Address): string =>
  `${host.toLowerCase()}:${port}`;
