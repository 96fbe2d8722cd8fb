/** Made by `npx tsx scripts/sounds.ts`. */
export const soundFiles: Record<'tick' | 'go' | 'cheer', number> = {
  tick: require('../../assets/sounds/tick.wav'),
  go: require('../../assets/sounds/go.wav'),
  cheer: require('../../assets/sounds/cheer.wav'),
};

export type Sound = keyof typeof soundFiles;
