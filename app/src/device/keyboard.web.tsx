import { type JSX, useEffectEvent, useLayoutEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  createScanReader,
  QUIET,
  SCAN_OVER_MS,
} from '@consign/domain/till/scanner';

import { findIsOpen } from '@app/navigation/navigate';

import type { ScannerProps, Shortcuts } from './keyboard-props';

export const hasKeyboard: boolean = matchMedia(
  '(hover: hover) and (pointer: fine)',
).matches;

/** Hears keys before any control does, while nothing covers the screen. */
function useKeys(listener: (event: KeyboardEvent) => void): void {
  // Asked at each key, so that covering a screen redraws none of its listeners.
  const navigation = useNavigation();
  const onKey = useEffectEvent(listener);
  useLayoutEffect(() => {
    const hear = (event: KeyboardEvent) => {
      const covered =
        !navigation.isFocused() ||
        findIsOpen.get() ||
        document.querySelector('[aria-modal="true"]');
      if (!covered) onKey(event);
    };
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, [navigation]);
}

export function useShortcuts(shortcuts: Shortcuts): void {
  useKeys(event => {
    if (!Object.hasOwn(shortcuts, event.key) || event.defaultPrevented) return;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    const action = shortcuts[event.key];
    if (action && !event.repeat) action();
  });
}

/** Scrolls to what the arrow keys have reached. */
export function reveal(view: unknown): void {
  if (view instanceof HTMLElement) view.scrollIntoView({ block: 'center' });
}

/** Some scanners end with two keys, and a space may sit inside a code. */
const ECHO_MS = 120;
const PRESSING_KEYS = ['Enter', 'Tab', ' '];

const isCharacter = (key: string) => key.length === 1 && key !== ' ';

const isInField = ({ target }: Event) =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

const pressOf = ({ key, code, shiftKey, timeStamp }: KeyboardEvent) => ({
  key,
  code,
  shift: shiftKey,
  at: timeStamp,
});

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Keeps a scanner's Enter from pressing whichever button has the focus, on any screen or popup. */
export function useScanShield(): void {
  useLayoutEffect(() => {
    let read = createScanReader();
    let lastAt = -Infinity;
    function hear(event: KeyboardEvent) {
      if (isInField(event)) {
        read = createScanReader();
        return;
      }
      if (event.ctrlKey || event.metaKey) return;
      const { key, timeStamp } = event;
      const scan = read(pressOf(event));
      if (scan || (timeStamp - lastAt < ECHO_MS && PRESSING_KEYS.includes(key)))
        swallow(event);
      if (scan || isCharacter(key)) lastAt = timeStamp;
    }
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, []);
}

/** Shared by all screens, so that a scan is not cut in two when one follows another. */
const heard = {
  read: createScanReader(),
  at: -Infinity,
  last: null as Event | null,
  quiet: undefined as ReturnType<typeof setTimeout> | undefined,
};

/** Takes a scan wherever the focus is, unless that is in another field. */
export function KeyboardScanner({
  onScan,
  fieldId,
}: ScannerProps): JSX.Element | null {
  useKeys(event => {
    const { key, code, timeStamp: at, target } = event;
    const field = fieldId ? document.getElementById(fieldId) : null;
    const typing = isInField(event);
    if (typing && target !== field) return;
    // Some scanners send their line feed as Ctrl+J.
    if (event.ctrlKey && !event.altKey) {
      if (code === 'KeyJ' && at - heard.at < ECHO_MS) event.preventDefault();
      return;
    }
    if (event.metaKey || event.repeat || event === heard.last) return;
    heard.last = event;

    const scan = heard.read(pressOf(event));
    if (scan || isCharacter(key)) heard.at = at;
    if (scan) {
      swallow(event);
      onScan(scan);
    } else if (isCharacter(key) && !typing) field?.focus();

    // Some scanners end with no Enter. A field finds that out from its own text.
    clearTimeout(heard.quiet);
    if (scan || field) return;
    heard.quiet = setTimeout(() => {
      const ended = heard.read({ key: QUIET, code: '', shift: false, at });
      if (ended) onScan(ended);
    }, SCAN_OVER_MS);
  });
  return null;
}
