import { SECOND_TAP, type TapPlace } from './second-tap-zone';

/** Here a second tap never reaches a control: the cover takes it. */
export const isSecondTap = (_place: TapPlace): boolean => false;

/**
 * Lays an unseen cover over the spot. It also shields fields and switches, and
 * a browser test's click waits for it to go.
 */
export function blockSecondTap({ pageX, pageY }: TapPlace): void {
  const { ms, radius } = SECOND_TAP;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: '2147483647',
    left: `${pageX - window.scrollX - radius}px`,
    top: `${pageY - window.scrollY - radius}px`,
    width: `${2 * radius}px`,
    height: `${2 * radius}px`,
    borderRadius: '50%',
    cursor: 'pointer',
  });
  // The focus stays where it is, and a finger lifted after the cover has gone clicks nothing.
  for (const type of ['mousedown', 'touchstart'])
    cover.addEventListener(type, event => event.preventDefault());
  document.body.append(cover);
  // Timed from the next frame, so that a slow device gets the whole delay too.
  requestAnimationFrame(() => setTimeout(() => cover.remove(), ms));
}
