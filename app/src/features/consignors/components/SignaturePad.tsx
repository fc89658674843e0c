import { type Dispatch, type JSX, type SetStateAction, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import {
  type Signature,
  SIGNATURE_PAD,
  signaturePath,
} from '@consign/domain/consignors/contract';

import { i18n } from '@app/language/i18n';
import { radius } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

const { width: WIDTH, height: HEIGHT } = SIGNATURE_PAD;

const within = (value: number, max: number) =>
  Math.round(Math.min(Math.max(value, 0), max));

interface Props {
  strokes: Signature;
  onChange: Dispatch<SetStateAction<Signature>>;
}

export function SignaturePad({ strokes, onChange }: Props): JSX.Element {
  const palette = usePalette();
  const pad = useRef({ scale: 1, left: 0, top: 0 });

  // Page positions, since Android's own jump when the finger leaves the pad.
  function pointOf({ nativeEvent }: GestureResponderEvent): number[] {
    const { scale, left, top } = pad.current;
    return [
      within((nativeEvent.pageX - left) * scale, WIDTH),
      within((nativeEvent.pageY - top) * scale, HEIGHT),
    ];
  }

  function start(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    Object.assign(pad.current, {
      left: pageX - locationX,
      top: pageY - locationY,
    });
    const point = pointOf(event);
    onChange(before => [...before, point]);
  }

  function move(event: GestureResponderEvent) {
    const point = pointOf(event);
    onChange(before => [
      ...before.slice(0, -1),
      [...(before.at(-1) ?? []), ...point],
    ]);
  }

  return (
    <View
      role="img"
      aria-label={i18n.t('Signature pad')}
      style={[
        styles.pad,
        inBrowser,
        { backgroundColor: palette.group, borderColor: palette.separator },
      ]}
      onLayout={event =>
        (pad.current.scale = WIDTH / event.nativeEvent.layout.width)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={move}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={styles.ink}
      >
        <Line
          x1={40}
          x2={WIDTH - 40}
          y1={HEIGHT - 50}
          y2={HEIGHT - 50}
          stroke={palette.separator}
          strokeWidth={2}
        />
        <Path
          d={signaturePath(strokes)}
          fill="none"
          stroke={palette.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** Or a finger would scroll the page, and a mouse would select its text. */
const inBrowser = Platform.select({
  web: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
});

const styles = StyleSheet.create({
  pad: {
    aspectRatio: WIDTH / HEIGHT,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radius.group,
    borderWidth: 1,
  },
  ink: { pointerEvents: 'none' },
});
