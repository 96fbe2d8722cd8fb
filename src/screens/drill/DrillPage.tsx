import type { ReactNode } from 'react';

import { Page } from '../../components/layout/Page';
import { isSprint, type DrillSetup } from '../../domain/drill/run';
import { sectionOf } from '../../domain/questions/sections';
import { Countdown } from './Countdown';
import { useBest } from './useBest';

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

export function DrillPage({ drill, current, onLeave, children }: Props) {
  // Fetched for every drill, so that Result knows at once whether the best was beaten.
  const best = useBest(drill);

  return (
    <Page
      fixed
      title={`Sum ${current + 1}${isSprint(drill) ? '' : ` of ${drill.questions.length}`}`}
      subtitle={subtitleOf(drill, current, best)}
      onBack={onLeave}
      closeLabel="Leave"
      pill={drill.plan.timeLimitSec !== null && <Countdown />}
    >
      {children}
    </Page>
  );
}
