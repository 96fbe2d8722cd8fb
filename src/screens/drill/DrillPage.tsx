import type { ReactNode } from 'react';

import { Page } from '../../components/layout/Page';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SECOND } from '../../domain/calendar';
import { isSprint, remainingMs, type DrillSetup } from '../../domain/drill/run';
import { formatClock, formatDuration } from '../../domain/format';
import { sectionOf } from '../../domain/questions/sections';
import { useBest } from './useBest';
import { useRun } from './useRun';

const HURRY_SEC = 10;

function subtitleOf(drill: DrillSetup, current: number, best: number | null): string {
  const { title, plan } = drill;
  if (isSprint(drill) && best !== null) return `${title} · your best is ${best}`;
  if (plan.sections.length === 1) return title;
  return `Section ${sectionOf(plan.sections, current) + 1} · ${title}`;
}

interface Props {
  drill: DrillSetup;
  current: number;
  onLeave(): void;
  children: ReactNode;
}

/** The header and its countdown, which ticks without redrawing the children. */
export function DrillPage({ drill, current, onLeave, children }: Props) {
  // Fetched for every drill, so that Result knows at once whether the best was beaten.
  const best = useBest(drill);
  const seconds = useRun((run) => Math.ceil(remainingMs(run) / SECOND)) ?? Infinity;
  const urgent = seconds <= HURRY_SEC;
  useAnnouncement(seconds === HURRY_SEC ? `${HURRY_SEC} seconds left` : null);

  return (
    <Page
      fixed
      title={`Sum ${current + 1}${isSprint(drill) ? '' : ` of ${drill.questions.length}`}`}
      subtitle={subtitleOf(drill, current, best)}
      onBack={onLeave}
      closeLabel="Leave"
      pill={
        seconds === Infinity
          ? undefined
          : {
              role: 'timer',
              icon: 'timer-outline',
              text: formatClock(seconds),
              label: `${formatDuration(seconds)} left`,
              urgent,
            }
      }
    >
      {children}
    </Page>
  );
}
