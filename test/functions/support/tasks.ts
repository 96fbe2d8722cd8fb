import { readAll } from '../../../functions/src/core/refs';
import { docs } from './school';

const byOpening = (a, b) => a.opensAt - b.opensAt;

export async function tasksOf({ seriesId }) {
  return (await readAll(docs.tasks().where('seriesId', '==', seriesId))).sort(byOpening);
}

export async function calendarOf({ id }) {
  const months = await readAll(docs.calendar(id));
  return months.flatMap(({ tasks }) => Object.values(tasks)).sort(byOpening);
}
