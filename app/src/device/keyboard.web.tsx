import { type JSX, useEffectEvent, useLayoutEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { createScanReader } from '@consign/domain/till/scanner';

import { findIsOpen } from '@app/navigation/navigate';

import type { ScannerProps, Shortcuts } from './keyboard-props';

export const hasKeyboard: boolean = matchMedia(
  '(hover: hover) and (pointer: fine)',
).matches;

/** Hears keys before any control does, while nothing covers the screen. */
function useKeys(listener: (event: KeyboardEvent) => void): void {
  const onTop = useIsFocused();
  const onKey = useEffectEvent(listener);
  useLayoutEffect(() => {
    if (!onTop) return;
    const hear = (event: KeyboardEvent) => {
      const covered =
        findIsOpen.get() || document.querySelector('[aria-modal="true"]');
      if (!covered) onKey(event);
    };
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, [onTop]);
}

export function useShortcuts(shortcuts: Shortcuts): void {
  useKeys(event => {
    if (!Object.hasOwn(shortcuts, event.key)) return;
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

/** Shared by all screens, so that a scan is not cut in two when one follows another. */
const heard = {
  read: createScanReader(),
  at: -Infinity,
  last: null as Event | null,
};

/** Catches a scan wherever the focus is, so that its Enter presses no button. */
export function KeyboardScanner({
  onScan,
  fieldId,
}: ScannerProps): JSX.Element | null {
  useKeys(event => {
    const { key, code, shiftKey: shift, timeStamp: at, target } = event;
    const field = fieldId ? document.getElementById(fieldId) : null;
    const typing = target instanceof HTMLInputElement;
    if (typing && target !== field) return;
    // Some scanners send their line feed as Ctrl+J.
    if (event.ctrlKey && !event.altKey) {
      if (code === 'KeyJ' && at - heard.at < ECHO_MS) event.preventDefault();
      return;
    }
    if (event.metaKey || event.repeat || event === heard.last) return;
    heard.last = event;

    const scan = heard.read({ key, code, shift, at });
    const inARun = at - heard.at < ECHO_MS;
    if (scan || (inARun && !typing && PRESSING_KEYS.includes(key))) {
      event.preventDefault();
      event.stopPropagation();
    }
    const character = key.length === 1 && key !== ' ';
    if (scan || character) heard.at = at;
    if (scan) onScan(scan);
    else if (character && !typing) field?.focus();
  });
  return null;
}
