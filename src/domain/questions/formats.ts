import { limits } from '../limits';
import type { DrillPlan, Presentation } from '../model/question';
import { fastestDictationMs, gradeOf } from './playback';

type Style = Presentation['style'];

/** A paper is a written drill of several sections. */
export type Format = Style | 'paper';

export const formatOf = ({ sections, presentation }: DrillPlan): Format =>
  sections.length > 1 ? 'paper' : presentation.style;

const STARTING_PACE = 1500;

// prettier-ignore
const usualPaces = [
  15_000, 10_000, 8000, 6000, 5000, 4000, 3000, 2500, 2000, 1500, 1200, 1000,
  800, 700, 600, 500, 400, 300, 250, 200, 150, 100,
];

/** Round times for one number at which a plan can be played in a style, slowest first. */
export function pacesFor({ sections }: DrillPlan, style: Style): number[] {
  const digits = Math.max(...sections.map((section) => section.digits));
  const fastest = style === 'dictation' ? fastestDictationMs(digits) : limits.msPerNumber.min;
  return usualPaces.filter((pace) => pace >= fastest);
}

export function withoutPassMark({ passPercent: _mark, ...plan }: DrillPlan): DrillPlan {
  return plan;
}

/** Adjusts a plan of one section. Its pass mark came with a grade, and goes when the grade does. */
export function adjusted(plan: DrillPlan, change: Partial<DrillPlan>): DrillPlan {
  const next = { ...plan, ...change };
  return gradeOf(next) ? next : withoutPassMark(next);
}

export function withStyle(plan: DrillPlan, style: Style): DrillPlan {
  if (style === plan.presentation.style) return plan;
  const msPerNumber = Math.max(STARTING_PACE, Math.min(...pacesFor(plan, style)));
  return adjusted(plan, { presentation: style === 'written' ? { style } : { style, msPerNumber } });
}
