import { useSyncExternalStore } from 'react';

import { createEvent } from './event';

let online = true;

export const onlineChanged = createEvent<boolean>();

/** Whether our server answered lately, whatever the network claims. */
export const isOnline = (): boolean => online;

export function setOnline(value: boolean): void {
  if (value === online) return;
  online = value;
  onlineChanged.emit(value);
}

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineChanged.listen, isOnline);
