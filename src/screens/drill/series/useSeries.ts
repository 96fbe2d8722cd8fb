import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import type { Presentation } from '../../../domain/model/question';
import { LEAD_IN_MS } from '../../../domain/questions/playback';
import { useSession } from '../../../store/hooks';
import { useCues } from '../useCues';
import { players } from './players';

/** Any faster, and a phone's audio trails behind the numbers. */
const FASTEST_TICK_MS = 300;

export type Played = Exclude<Presentation, { style: 'written' }>;

export interface SeriesState {
  /** `broken` is a dictation whose voice gave out. */
  phase: 'ready' | 'playing' | 'over' | 'broken';
  row: number | null;
}

/** Held outside React, which may put off or merge changes to its own state, and so drop a number. */
function createState(state: SeriesState) {
  const listeners = new Set<() => void>();
  return {
    get: () => state,
    set(phase: SeriesState['phase'], row: number | null = null) {
      state = { phase, row };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

interface Options {
  /** It was played before this component appeared, and waits to be asked again. */
  spent?: boolean;
  /** Something covers the screen, so a series that has not begun waits. */
  held?: boolean;
  /** True as the first number is given, and false again if the series breaks off. */
  onSpent?(spent: boolean): void;
}

/** Plays one sum after a pause to get ready. Key the component that uses it by the sum. */
export function useSeries(operands: number[], presentation: Played, options: Options = {}) {
  const { spent, held, onSpent } = options;
  const { style, msPerNumber } = presentation;
  const { services } = useSession();
  const cues = useCues();
  const [{ get, set, subscribe }] = useState(() =>
    createState({ phase: spent ? 'over' : 'ready', row: null }),
  );
  const state = useSyncExternalStore(subscribe, get);
  const reportSpent = useEffectEvent((value: boolean) => onSpent?.(value));

  const waiting = state.phase === 'ready' && !held;
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => {
      reportSpent(true);
      set('playing');
    }, LEAD_IN_MS);
    return () => clearTimeout(timer);
  }, [waiting, set]);

  const playing = state.phase === 'playing';
  useEffect(() => {
    if (!playing) return;
    const ticks = style === 'flash' && msPerNumber >= FASTEST_TICK_MS;
    return players[style]({
      operands,
      msPerNumber,
      now: services.steadyNow,
      onRow(row) {
        set('playing', row);
        if (ticks && row !== null) cues.sound('tick');
      },
      onEnd(whole) {
        set(whole ? 'over' : 'broken');
        if (!whole) reportSpent(false);
      },
    });
  }, [playing, operands, style, msPerNumber, services, cues, set]);

  return { ...state, replay: () => set('ready') };
}
