import { lessonSupply, type Supply } from '../abacus/lessonSpace';
import type { Operation, QuestionSettings } from '../model/question';
import { isColumn } from './numbers';
import { roomToSubtract } from './plain';

/** How many different questions these settings allow for one operation. */
export function supplyOf(operation: Operation, settings: QuestionSettings): Supply {
  const { lesson, digits, rows } = settings;
  if (lesson && isColumn(operation)) return lessonSupply({ operation, lesson, digits, rows });
  if (operation !== 'subtract') return 'several';
  const room = roomToSubtract(settings);
  if (room < 0) return 'none';
  return room === 0 ? 'one' : 'several';
}

/** A lone question can fill its share only if another operation comes between its turns. */
export function canFillSet(settings: QuestionSettings): boolean {
  const chosen = [...new Set(settings.operations)];
  return chosen.every((operation) => {
    const supply = supplyOf(operation, settings);
    return supply === 'several' || (supply === 'one' && chosen.length > 1);
  });
}
