import { nextGoal } from './boardWords';

const createRow = (rank, points) => ({ rank, points });

describe('nextGoal', () => {
  test('reports a sole leader', () => {
    const rows = [createRow(1, 9), createRow(2, 4)];
    expect(nextGoal(rows, rows[0])).toBe('You are in the lead!');
  });

  test('reports a tie for rank 1', () => {
    const rows = [createRow(1, 9), createRow(1, 9)];
    expect(nextGoal(rows, rows[1])).toBe('You share the lead!');
  });

  test('gives no rank for 0 points', () => {
    const rows = [createRow(1, 0), createRow(1, 0)];
    expect(nextGoal(rows, rows[0])).toBe('Earn a point to get a rank');
  });

  test('targets the next rank, not rank 1', () => {
    const rows = [createRow(1, 30), createRow(2, 9), createRow(3, 4)];
    expect(nextGoal(rows, rows[2])).toBe('6 more points to be 2nd');
  });

  test('needs 1 point to pass a row that leads on accuracy alone', () => {
    const rows = [createRow(1, 9), createRow(2, 9)];
    expect(nextGoal(rows, rows[1])).toBe('1 more point to be 1st');
  });

  test('passes every row that has the same points as the next one', () => {
    const rows = [createRow(1, 9), createRow(2, 9), createRow(3, 4), createRow(3, 4)];
    expect(nextGoal(rows, rows[3])).toBe('6 more points to be 1st');
  });
});
