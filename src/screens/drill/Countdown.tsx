import { BandPill } from '../../components/layout/BandPill';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SECOND } from '../../domain/calendar';
import { remainingMs } from '../../domain/drill/run';
import { formatClock, formatDuration } from '../../domain/format';
import { useRun } from './useRun';

const WARNING_THRESHOLD_SEC = 10;

/** The only component that re-renders on each clock tick of a timed drill. */
export function Countdown() {
  const remainingSec = useRun((run) => Math.ceil(remainingMs(run) / SECOND)) ?? 0;
  useAnnouncement(remainingSec === WARNING_THRESHOLD_SEC ? `${remainingSec} seconds left` : null);
  return (
    <BandPill
      icon="timer-outline"
      text={formatClock(remainingSec)}
      label={`${formatDuration(remainingSec)} left`}
      urgent={remainingSec <= WARNING_THRESHOLD_SEC}
    />
  );
}
