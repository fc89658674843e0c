import { type JSX, useEffect, useEffectEvent, useRef } from 'react';

import { i18n } from '@app/language/i18n';

import { type BarcodeViewProps, CameraUnavailable } from './types';

const PAUSE_MS = 60;

async function scan(
  video: HTMLVideoElement,
  stop: AbortSignal,
  onCode: (code: string) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  const release = () => stream.getTracks().forEach(track => track.stop());
  stop.addEventListener('abort', release);
  try {
    if (stop.aborted) return;
    video.srcObject = stream;
    const [{ readFrame }] = await Promise.all([
      import('./read-frame.web'),
      video.play(),
    ]);
    while (!stop.aborted) {
      if (!stream.active) throw new Error(i18n.t('The camera was unplugged.'));
      const codes = await readFrame(video);
      if (!stop.aborted) codes.forEach(onCode);
      await new Promise(resolve => setTimeout(resolve, PAUSE_MS));
    }
  } finally {
    release();
  }
}

export function BarcodeView({
  onCode,
  onUnavailable,
}: BarcodeViewProps): JSX.Element {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!video.current) return;
    const stop = new AbortController();
    scan(video.current, stop.signal, code => report(code)).catch(
      (error: Error) => {
        if (!stop.signal.aborted)
          giveUp(new CameraUnavailable(error.name === 'NotAllowedError'));
      },
    );
    return () => stop.abort();
  }, []);

  return <video ref={video} muted playsInline aria-hidden style={fill} />;
}

const fill = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
