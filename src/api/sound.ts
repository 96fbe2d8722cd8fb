import type { AudioPlayer } from 'expo-audio';

import { soundFiles, type Sound } from './soundFiles';

/** Kept for as long as the app runs, since a sound may outlast the screen that began it. */
const players: Partial<Record<Sound, AudioPlayer>> = {};
let modeSet: Promise<void> | undefined;

/** Obeys the phone's silent switch, and leaves other apps' audio playing. */
export async function playSound(sound: Sound): Promise<void> {
  // Importing it starts the native audio module, which the app's first screen need not wait for.
  const { createAudioPlayer, setAudioModeAsync } = await import('expo-audio');
  modeSet ??= setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  await modeSet;
  const player = (players[sound] ??= createAudioPlayer(soundFiles[sound], {
    keepAudioSessionActive: true,
  }));
  await player.seekTo(0);
  player.play();
}
