import { Asset } from 'expo-asset';

import { soundFiles, type Sound } from './soundFiles';

const players: Partial<Record<Sound, HTMLAudioElement>> = {};

/** A browser refuses sound before the first tap, and expo-audio leaves that refusal uncaught. */
export async function playSound(sound: Sound): Promise<void> {
  const player = (players[sound] ??= new Audio(Asset.fromModule(soundFiles[sound]).uri));
  player.currentTime = 0;
  await player.play();
}
