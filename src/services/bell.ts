import { Platform, Vibration } from 'react-native';

const PITCH_HZ = 1320;
const BEEP_S = 0.12;
const BUZZ_MS = 800;

let speaker: AudioContext | undefined;

function beep(): void {
  // A browser refuses sound until its page has been touched.
  if (!navigator.userActivation?.hasBeenActive) return;
  speaker ??= new AudioContext();
  for (const beat of [0, 2, 4]) {
    const tone = new OscillatorNode(speaker, { frequency: PITCH_HZ });
    tone.connect(speaker.destination);
    tone.start(speaker.currentTime + beat * BEEP_S);
    tone.stop(speaker.currentTime + (beat + 1) * BEEP_S);
  }
}

/** Calls for attention once. On a phone, the sound is the alarm notice's. */
export const ring = Platform.select({ web: beep, default: () => Vibration.vibrate(BUZZ_MS) });
