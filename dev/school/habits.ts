import type { FormulaId } from '../../src/domain/model/question';

/** A month ago and today. */
export type Trend = [from: number, to: number];

export interface Habits {
  /** The chance of doing a task on the day it is due. */
  diligence: number;
  /** The chance of free practice on any day. */
  keenness: number;
  accuracy: Trend;
  msPerNumber: Trend;
  /** A formula in which the five-bead is usually forgotten. */
  fumbles?: FormulaId;
  /** Leaves what was set since yesterday undone, for whoever signs in to try. */
  leavesNewTasks?: true;
}

const steady: Habits = {
  diligence: 1,
  keenness: 0.1,
  accuracy: [0.84, 0.9],
  msPerNumber: [2300, 2000],
};

export const habits = {
  steady,
  quick: { ...steady, keenness: 0.3, accuracy: [0.93, 0.97], msPerNumber: [1500, 1200] },
  keen: { ...steady, keenness: 1, accuracy: [0.78, 0.93], leavesNewTasks: true },
  improving: { ...steady, keenness: 0.3, accuracy: [0.5, 0.95], msPerNumber: [3400, 1800] },
  forgetful: { ...steady, diligence: 0.7, keenness: 0 },
  struggling: { diligence: 0.6, keenness: 0.1, accuracy: [0.55, 0.35], msPerNumber: [3600, 3800] },
  fumbling: { ...steady, accuracy: [0.93, 0.95], fumbles: 'combo+7' },
} satisfies Record<string, Habits>;
