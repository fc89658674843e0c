const patterns = {
  scan: { buzz: [30], hertz: 1760, seconds: 0.06 },
  success: { buzz: [30, 60, 30], hertz: 1320, seconds: 0.12 },
  warning: { buzz: [80], hertz: 440, seconds: 0.15 },
  error: { buzz: [80, 60, 80], hertz: 220, seconds: 0.25 },
};

let audio: AudioContext | undefined;

function beep(hertz: number, seconds: number): void {
  audio ??= new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: hertz });
  tone.connect(new GainNode(audio, { gain: 0.08 })).connect(audio.destination);
  tone.start();
  tone.stop(audio.currentTime + seconds);
}

/** Most browsers cannot buzz, so this beeps as well. */
export function haptic(feedback: keyof typeof patterns): void {
  const { buzz, hertz, seconds } = patterns[feedback];
  navigator.vibrate?.(buzz);
  // Opening the sound card is slow: let the screen update first.
  setTimeout(() => beep(hertz, seconds), 50);
}
