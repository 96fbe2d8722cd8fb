import { findVoice, type Voice } from '../../../api/speech';
import { dictationScript, flashTimeline } from '../../../domain/questions/playback';

/** A change is made in the frame nearest to its time, which may be just before it. */
const HALF_FRAME_MS = 8;
/** Later than this, the app was out of sight. It carries on from there and does not race to catch up. */
const STALL_MS = 500;

interface Playing {
  operands: readonly number[];
  msPerNumber: number;
  now(): number;
  /** The row being shown or said; null in the blank after a flash. */
  onRow(row: number | null): void;
  onEnd(whole: boolean): void;
}

/** Returns the way to stop, after which nothing more is reported. */
type Player = (playing: Playing) => () => void;

const flash: Player = ({ operands, msPerNumber, now, onRow, onEnd }) => {
  const { numbers, durationMs } = flashTimeline(operands, msPerNumber);
  const changes = numbers.flatMap(({ showAt, hideAt }, row) => [
    { at: showAt, row },
    { at: hideAt, row: null },
  ]);
  let start: number | undefined;

  // One change a frame at most, so that however slow the phone, every number and blank is painted.
  function onFrame() {
    start ??= now();
    const [change] = changes;
    const lateMs = now() - start - (change?.at ?? durationMs);
    if (lateMs >= -HALF_FRAME_MS) {
      if (!change) return onEnd(true);
      if (lateMs > STALL_MS) start += lateMs;
      changes.shift();
      onRow(change.row);
    }
    frame = requestAnimationFrame(onFrame);
  }
  let frame = requestAnimationFrame(onFrame);
  return () => cancelAnimationFrame(frame);
};

const dictation: Player = ({ operands, msPerNumber, now, onRow, onEnd }) => {
  let over = false;
  let voice: Voice | null = null;

  async function sayAll() {
    voice = await findVoice();
    const start = now();
    for (const [row, { text, speakAt }] of dictationScript(operands, msPerNumber).entries()) {
      await new Promise((resolve) => setTimeout(resolve, Math.max(0, start + speakAt - now())));
      if (over || !voice) return false;
      onRow(row);
      await voice.say(text);
    }
    return true;
  }

  function end(whole: boolean) {
    if (over) return;
    over = true;
    onEnd(whole);
  }
  sayAll().then(end, () => end(false));

  return () => {
    if (!over) voice?.hush();
    over = true;
  };
};

export const players = { flash, dictation };
