import { formatDuration } from '../format';
import { limits } from '../limits';
import { formulaIds, operations, type DrillPlan, type QuestionSettings } from '../model/question';
import { describeDigits, styleNames } from './describe';
import { isColumn } from './numbers';
import { comfortableTimeSec, fastestDictationMs, playingTimeMs } from './playback';
import { withOperations } from './presets';
import { questionTotal } from './sections';
import { shortageProblem, type SettingsProblem } from './shortages';

export interface PlanProblem {
  field: SettingsProblem['field'] | 'sections' | 'presentation' | 'msPerNumber' | 'timeLimitSec';
  /** The section that `field` belongs to, when it is one of a section's settings. */
  section?: number;
  message: string;
  /** The nearest plan without this problem. */
  fix?: DrillPlan;
}

interface Range {
  min: number;
  max: number;
}

const nearestIn = ({ min, max }: Range, value: number) =>
  Math.min(max, Math.max(min, Math.round(value) || min));

/** Why no set of questions can be made from these settings, or null if one can. */
export function settingsProblem(settings: QuestionSettings): SettingsProblem | null {
  return choiceProblem(settings) ?? rangeProblem(settings) ?? shortageProblem(settings);
}

function choiceProblem({ operations: chosen, lesson }: QuestionSettings): SettingsProblem | null {
  if (chosen.length === 0)
    return { field: 'operations', message: 'Choose at least one operation.' };
  const operation = chosen.find((one) => !operations.includes(one));
  if (operation !== undefined)
    return { field: 'operations', message: `There is no operation “${operation}”.` };
  const formula =
    lesson && [...lesson.taught, ...lesson.focus].find((one) => !formulaIds.includes(one));
  return formula === undefined
    ? null
    : { field: 'lesson', message: `There is no formula “${formula}”.` };
}

function rangeProblem(settings: QuestionSettings): SettingsProblem | null {
  const check = (
    field: 'digits' | 'secondDigits' | 'rows' | 'questionCount',
    range: Range,
    what: string,
  ) => {
    const nearest = nearestIn(range, settings[field]);
    if (nearest === settings[field]) return null;
    const allowed = range.min === range.max ? range.min : `from ${range.min} to ${range.max}`;
    return {
      field,
      message: `${what} must be ${allowed}.`,
      fix: { ...settings, [field]: nearest },
    };
  };
  const second = { min: limits.digits.min, max: settings.digits };
  const hasColumns = settings.operations.some(isColumn);
  const hasPairs = !settings.operations.every(isColumn);
  return (
    check('digits', limits.digits, 'Digits') ??
    (hasPairs ? check('secondDigits', second, 'Digits in the multiplier or divisor') : null) ??
    (hasColumns ? check('rows', limits.rows, 'Rows') : null) ??
    check('questionCount', limits.questionCount, 'The number of questions')
  );
}

/** Why this drill cannot be run, or null if it can. */
export function planProblem(plan: DrillPlan): PlanProblem | null {
  return sectionsProblem(plan) ?? presentationProblem(plan) ?? timeProblem(plan);
}

function sectionsProblem(plan: DrillPlan): PlanProblem | null {
  const { sections } = plan;
  if (sections.length === 0 || sections.length > limits.sectionsInPaper) {
    return {
      field: 'sections',
      message: `A paper has from 1 to ${limits.sectionsInPaper} sections.`,
    };
  }
  for (const [section, settings] of sections.entries()) {
    const problem = settingsProblem(settings);
    if (!problem) continue;
    const { field, message, fix } = problem;
    return {
      field,
      section,
      message: sections.length > 1 ? `Section ${section + 1}: ${message}` : message,
      ...(fix && {
        fix: { ...plan, sections: sections.map((one, at) => (at === section ? fix : one)) },
      }),
    };
  }
  const most = limits.questionsInPaper;
  const extra = questionTotal(sections) - most;
  if (extra <= 0) return null;
  return {
    field: 'sections',
    message: `A paper can have up to ${most} questions. Take out ${extra}.`,
  };
}

function presentationProblem(plan: DrillPlan): PlanProblem | null {
  const { sections, presentation } = plan;
  if (presentation.style === 'written') return null;
  const { style, msPerNumber } = presentation;

  const [only] = sections;
  if (!only || sections.length > 1) {
    return {
      field: 'presentation',
      message: `${styleNames[style]} plays one section. A paper with several is written.`,
      fix: { ...plan, presentation: { style: 'written' } },
    };
  }
  if (!only.operations.every(isColumn)) {
    const columns = only.operations.filter(isColumn);
    return {
      field: 'presentation',
      message: `${styleNames[style]} is for adding and subtracting. Leave out multiply and divide.`,
      fix: { ...plan, sections: [withOperations(only, columns.length > 0 ? columns : ['add'])] },
    };
  }

  const min = style === 'dictation' ? fastestDictationMs(only.digits) : limits.msPerNumber.min;
  const { max } = limits.msPerNumber;
  if (msPerNumber >= min && msPerNumber <= max) return null;
  return {
    field: 'msPerNumber',
    message: `${styleNames[style]} needs from ${min / 1000} to ${max / 1000} s for a number of ${describeDigits(only.digits)}.`,
    fix: { ...plan, presentation: { style, msPerNumber: nearestIn({ min, max }, msPerNumber) } },
  };
}

function timeProblem(plan: DrillPlan): PlanProblem | null {
  if (plan.timeLimitSec === null) return null;
  const field = 'timeLimitSec';
  const range = limits.timeLimitSec;
  const limitedTo = (seconds: number) => ({ ...plan, timeLimitSec: nearestIn(range, seconds) });

  if (nearestIn(range, plan.timeLimitSec) !== plan.timeLimitSec) {
    const message = `The time limit must be from ${range.min} seconds to ${range.max / 60} minutes.`;
    return { field, message, fix: limitedTo(plan.timeLimitSec) };
  }
  const playingSec = Math.ceil(playingTimeMs(plan) / 1000);
  if (playingSec <= plan.timeLimitSec) return null;
  const playing = `The numbers alone take ${formatDuration(playingSec)} to play.`;
  return playingSec > range.max
    ? { field, message: `${playing} Use fewer questions, fewer rows or a faster speed.` }
    : { field, message: `${playing} Allow more time.`, fix: limitedTo(comfortableTimeSec(plan)) };
}
