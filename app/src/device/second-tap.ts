import { SECOND_TAP, type TapPlace } from './second-tap-zone';

let last = { pageX: 0, pageY: 0, at: -Infinity };

export const isSecondTap = ({ pageX, pageY }: TapPlace): boolean =>
  Date.now() - last.at < SECOND_TAP.ms &&
  Math.hypot(pageX - last.pageX, pageY - last.pageY) <= SECOND_TAP.radius;

export function blockSecondTap({ pageX, pageY }: TapPlace): void {
  last = { pageX, pageY, at: Date.now() };
}
