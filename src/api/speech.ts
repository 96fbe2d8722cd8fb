import * as Speech from 'expo-speech';

import { withTimeout } from './timeout';

/** A browser with no voices never answers, and Android first has to start its engine. */
const VOICES_WAIT_MS = 4000;

export interface Voice {
  /** Resolves when all of it has been said, and rejects if it was cut short. */
  say(text: string): Promise<void>;
  hush(): void;
}

/** The device's English voice, or null if it has none. */
export async function findVoice(): Promise<Voice | null> {
  const voices = await withTimeout(Speech.getAvailableVoicesAsync(), VOICES_WAIT_MS).catch(
    () => [],
  );
  const english = voices.filter(({ language }) => /^en([-_]|$)/i.test(language));
  if (english.length === 0) return null;
  // A phone picks its owner's voice, but a browser may pick one that needs the network.
  const voice = english.find((one) => 'localService' in one && one.localService)?.identifier;

  const say = (text: string) =>
    new Promise<void>((resolve, reject) =>
      Speech.speak(text, {
        language: 'en',
        voice,
        // The app's own audio session obeys the silent switch, which would mute a dictation.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => reject(new Error('The voice was stopped.')),
        onError: reject,
      }),
    );
  return { say: (text) => withTimeout(say(text)), hush: () => void Speech.stop() };
}
