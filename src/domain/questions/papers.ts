import type { DrillPlan, QuestionSettings } from '../model/question';
import { defaultSettings } from './presets';

interface Paper {
  id: string;
  name: string;
  summary: string;
  plan: DrillPlan;
}

type Size = Partial<Pick<QuestionSettings, 'digits' | 'secondDigits' | 'rows'>>;

const competition: Paper = {
  id: 'competition',
  name: 'Competition paper',
  summary: '200 one-digit sums in 8 minutes',
  plan: {
    sections: [
      { rows: 3, questionCount: 25 },
      { rows: 4, questionCount: 25 },
      { rows: 5, questionCount: 50 },
      { rows: 6, questionCount: 100 },
    ].map((size) => ({ ...defaultSettings, operations: ['mixed'], ...size })),
    presentation: { style: 'written' },
    timeLimitSec: 8 * 60,
  },
};

/**
 * `together` counts the digits of both factors, and those of divisor and quotient. `second` is how
 * many of them the multiplier or divisor has.
 */
function exam(kyu: number, columns: Size, together: number, second: number): Paper {
  const pairs = { ...defaultSettings, secondDigits: second, questionCount: 30 };
  return {
    id: `kyu-${kyu}`,
    name: `Mental exam, kyu ${kyu}`,
    summary: '20 columns, 30 products and 30 divisions in 12 minutes',
    plan: {
      sections: [
        { ...defaultSettings, ...columns, questionCount: 20 },
        { ...pairs, operations: ['multiply'], digits: together - second },
        { ...pairs, operations: ['divide'], digits: together, shortQuotient: true },
      ],
      presentation: { style: 'written' },
      timeLimitSec: 12 * 60,
      passPercent: 80,
    },
  };
}

export const papers: Paper[] = [
  competition,
  exam(4, { digits: 2, rows: 5 }, 3, 1),
  exam(3, { digits: 3, rows: 5 }, 4, 1),
  exam(2, { digits: 3, rows: 7 }, 4, 2),
  exam(1, { digits: 3, rows: 10 }, 5, 2),
];
