import { type JSX, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useCameraPermission,
  useObjectOutput,
} from 'react-native-vision-camera';

import { toRgba } from './image-pixels';
import { type BarcodeViewProps, CameraUnavailable } from './types';

// vision-camera's own barcode package brings ML Kit, which reports to Google.
// So iOS uses the system's reader, and Android decodes snapshots with ZXing.

const TYPES: ScannedObjectType[] = [
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
  'qr',
];
const PAUSE_MS = 150;
const SNAPSHOT_WIDTH = 800;

const preview = {
  device: 'back',
  isActive: true,
  style: StyleSheet.absoluteFill,
} as const;

function SystemReader({
  onCode,
  onUnavailable,
}: BarcodeViewProps): JSX.Element {
  const camera = useRef<CameraRef>(null);
  const height = useRef(0);
  // The system reads the whole frame, but a label outside the strip must not be sold.
  function inStrip(object: ScannedObject) {
    const box =
      camera.current?.convertScannedObjectCoordinatesToViewCoordinates(
        object,
      ).boundingBox;
    return box && box.y + box.height >= 0 && box.y <= height.current;
  }
  const output = useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const value = objects.filter(isScannedCode).find(inStrip)?.value;
      if (value) onCode(value);
    },
  });
  const outputs = useMemo(() => [output], [output]);
  return (
    <Camera
      {...preview}
      ref={camera}
      outputs={outputs}
      onLayout={event => (height.current = event.nativeEvent.layout.height)}
      onError={() => onUnavailable(new CameraUnavailable(false))}
    />
  );
}

async function codeInView(camera: CameraRef): Promise<string | null> {
  const { readSnapshot } = await import('./read-snapshot');
  const shot = await camera.takeSnapshot();
  const scale = Math.min(1, SNAPSHOT_WIDTH / shot.width);
  const small = await shot.resizeAsync(
    Math.round(shot.width * scale),
    Math.round(shot.height * scale),
  );
  const pixels = toRgba(await small.toRawPixelDataAsync());
  // The collector does not see how large native pictures are.
  shot.dispose();
  small.dispose();
  return readSnapshot(pixels);
}

function SnapshotReader({
  onCode,
  onUnavailable,
}: BarcodeViewProps): JSX.Element {
  const camera = useRef<CameraRef>(null);
  const report = useEffectEvent(onCode);
  useEffect(() => {
    let open = true;
    async function look() {
      // There is no snapshot until the preview has started.
      const code =
        camera.current && (await codeInView(camera.current).catch(() => null));
      if (!open) return;
      if (code) report(code);
      timer = setTimeout(look, PAUSE_MS);
    }
    let timer = setTimeout(look, PAUSE_MS);
    return () => {
      open = false;
      clearTimeout(timer);
    };
  }, []);
  return (
    <Camera
      {...preview}
      ref={camera}
      implementationMode="compatible"
      onError={() => onUnavailable(new CameraUnavailable(false))}
    />
  );
}

export function BarcodeView(props: BarcodeViewProps): JSX.Element | null {
  const { hasPermission, requestPermission } = useCameraPermission();

  const refuse = useEffectEvent(() =>
    props.onUnavailable(new CameraUnavailable(true)),
  );
  useEffect(() => {
    if (!hasPermission)
      void requestPermission().then(granted => granted || refuse());
  }, [hasPermission, requestPermission]);
  if (!hasPermission) return null;
  return Platform.OS === 'ios' ? (
    <SystemReader {...props} />
  ) : (
    <SnapshotReader {...props} />
  );
}
