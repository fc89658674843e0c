import type { HandOffPlatform } from '@consign/domain/card-devices/hand-off';

function detect({
  userAgent,
  maxTouchPoints,
}: Navigator): HandOffPlatform | null {
  if (/Android/.test(userAgent)) return 'android';
  // An iPad calls itself a Mac, but no Mac has a touch screen.
  const iPad = /Macintosh/.test(userAgent) && maxTouchPoints > 1;
  return iPad || /iPhone|iPad/.test(userAgent) ? 'ios' : null;
}

export const handOffPlatform: HandOffPlatform | null = detect(navigator);
