import * as Speech from 'expo-speech';

import { canPresent } from '../canPresent';
import { players } from './players';

jest.mock('expo-speech');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function play(style, operands, msPerNumber) {
  const seen = { rows: [], end: null };
  const stop = players[style]({
    operands,
    msPerNumber,
    now: Date.now,
    onRow: (row) => seen.rows.push({ row, at: Date.now() }),
    onEnd: (whole) => (seen.end = { whole, at: Date.now() }),
  });
  return { seen, stop };
}

describe('flash at the top grade', () => {
  const fifteen = Array(15).fill(777);

  function flashWith(frameMs) {
    let frames = 0;
    jest
      .spyOn(global, 'requestAnimationFrame')
      .mockImplementation((draw) => setTimeout(draw, frameMs(frames++)));
    const { seen } = play('flash', fifteen, 100);
    jest.advanceTimersByTime(60_000);
    expect(seen.rows.map(({ row }) => row)).toEqual(fifteen.flatMap((_, row) => [row, null]));
    expect(new Set(seen.rows.map(({ at }) => at)).size).toBe(30);
    return seen.end.at - seen.rows[0].at;
  }

  test('late frames drop no number and do not add up', () => {
    expect(Math.abs(flashWith((frame) => (frame % 25 === 5 ? 150 : 17)) - 1500)).toBeLessThan(17);
  });

  test('after a spell out of sight it carries on at its own pace', () => {
    expect(flashWith((frame) => (frame === 20 ? 10_000 : 17))).toBeGreaterThan(11_400);
  });
});

describe('dictation', () => {
  /** Returns when each utterance began. */
  function voiceThatTakes(lengths, fails = null) {
    const starts = [];
    Speech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-IN' }]);
    Speech.speak.mockImplementation((text, { onDone, onError }) => {
      setTimeout(text === fails ? onError : onDone, lengths[starts.length]);
      starts.push(Date.now());
    });
    return () => starts.map((at) => Math.round((at - starts[0]) / 100) * 100);
  }

  test('a long number delays the next, and then the pace is regained', async () => {
    const starts = voiceThatTakes([1600, 300, 300, 300]);
    const { seen } = play('dictation', [7, 7, -3, 5], 1000);
    await jest.advanceTimersByTimeAsync(5000);
    expect(starts()).toEqual([0, 1600, 2000, 3000]);
    expect(seen.end.whole).toBe(true);
  });

  test('a number that cannot be said ends the series, and is not skipped', async () => {
    const starts = voiceThatTakes([300, 300, 300, 300], 'minus 3');
    const { seen } = play('dictation', [7, 7, -3, 5], 1000);
    await jest.advanceTimersByTimeAsync(5000);
    expect([starts().length, seen.end.whole]).toEqual([3, false]);
  });

  test('stopping silences the voice for good', async () => {
    const starts = voiceThatTakes([300, 300]);
    const { seen, stop } = play('dictation', [7, 7], 1000);
    await jest.advanceTimersByTimeAsync(100);
    stop();
    await jest.advanceTimersByTimeAsync(5000);
    expect(Speech.stop).toHaveBeenCalled();
    expect([starts().length, seen.end]).toEqual([1, null]);
  });

  test.each([
    ['none', async () => []],
    ['none in English', async () => [{ language: 'hi-IN' }]],
    ['an engine that never answers', () => new Promise(() => undefined)],
  ])('it is not offered with %s', async (_, voices) => {
    Speech.getAvailableVoicesAsync.mockImplementation(voices);
    const offered = canPresent({ presentation: { style: 'dictation' } });
    await jest.advanceTimersByTimeAsync(4000);
    expect(await offered).toBe(false);
  });
});
