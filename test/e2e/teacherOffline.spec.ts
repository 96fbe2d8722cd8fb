import { readAll } from '../../functions/src/core/refs';
import { SECOND } from '../../src/domain/calendar';
import { classOf, docs, make } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import {
  batchRow,
  chooseStudentAction,
  figure,
  openBatch,
  rosterRow,
} from '../support/browser/batches';
import { expect, test } from '../support/browser/fixtures';
import { airplaneMode, fillIn, openTab, press, shown } from '../support/browser/phone';
import { fillTask, named, taskRow } from '../support/browser/tasks';

test('offline, each teacher action says so within seconds and changes nothing', async ({
  deviceOf,
}) => {
  const { teacher, batch, students } = await classOf(['Asha']);
  await make.batch(teacher, { name: 'Seniors' });
  const old = await make.batch(teacher, { name: 'Last year' });
  await make.call(teacher, 'updateBatch', { batchId: old.id, archived: true });
  const { taskId } = await make.publish(teacher, [batch]);
  await drill.task(students[0], taskId, { right: 8 });

  const own = (collection) => readAll(collection.where('teacherId', '==', teacher.uid));
  const everything = () =>
    Promise.all([
      own(docs.batch(batch.id).parent),
      own(docs.tasks()),
      own(docs.allSeries()),
      readAll(docs.users().where('batchIds', 'array-contains', batch.id)),
      readAll(docs.batchCode(batch.id).parent),
      readAll(docs.enrollment(batch.id, students[0].uid).parent),
    ]);

  const page = await deviceOf(teacher);
  await expect(batchRow(page, 'Level 2')).toContainText('100% done this week');
  await openTab(page, 'Assignments');
  await expect(taskRow(page, 'Speed sums')).toContainText('1/1 done');
  const before = await everything();
  await airplaneMode(page, true);

  /** Presses a button, sees it fail, and leaves by the buttons in `wayOut`. */
  async function refused(button: string, ...wayOut: string[]) {
    const message = page.getByRole('alert').getByText(/^Offline/);
    const fresh = message.filter({ hasNotText: 'Last updated' });
    await expect(fresh).toHaveCount(0);
    await press(page, button);
    await expect(fresh, button).toBeInViewport({ timeout: 5 * SECOND });
    for (const name of wayOut) await press(page, name);
  }

  await press(page, 'More for Speed sums');
  await press(page, 'Close this task');
  await refused('Close task', 'Cancel');
  await press(page, 'New task');
  await fillTask(page, { title: 'Never set', batches: ['Level 2'] });
  await refused('Publish', 'Dismiss');
  await refused('Save draft', 'Back', 'Discard');

  await openTab(page, 'Analytics');
  await expect(figure(page, 'Mean accuracy')).toContainText('80%');
  await expect(shown(page, /Offline\. Last updated/)).toBeVisible();

  await openTab(page, 'Batches');
  await press(page, 'New batch');
  await fillIn(page, { Name: 'Evening' });
  await refused('Create batch', 'Close');
  await page.getByRole('button', { name: 'Last year' }).click();
  await refused('Restore', 'Back');

  await openBatch(page, 'Level 2');
  await refused('Renew', 'Regenerate');
  await refused('Regenerate', 'Cancel');
  await press(page, 'Syllabus');
  await named(page, 'checkbox', 'Big friend +9').check();
  await refused('Save', 'Back', 'Discard');
  await press(page, 'Batch settings');
  await press(page, 'Archive batch');
  await refused('Archive', 'Cancel');
  await fillIn(page, { Name: 'Renamed' });
  await refused('Save', 'Back', 'Discard');

  await rosterRow(page, 'Asha').click();
  await expect(figure(page, 'Mean accuracy')).toContainText('80%');
  await chooseStudentAction(page, 'Rename');
  await fillIn(page, { Name: 'Renamed' });
  await refused('Save', 'Close');
  await chooseStudentAction(page, 'Reset password');
  await refused('Reset password', 'Close');
  await chooseStudentAction(page, 'Move to another batch');
  await refused('Move', 'Cancel');
  await chooseStudentAction(page, 'Remove from batch');
  await refused('Remove', 'Cancel', 'Back', 'Back');

  await openTab(page, 'Profile');
  await press(page, 'Change name');
  await fillIn(page, { Name: 'Renamed' });
  await refused('Save', 'Close');
  await press(page, 'Change password');
  await fillIn(page, { 'Current password': teacher.password, 'New password': 'new-beads' });
  await refused('Save new password', 'Back');
  await press(page, 'Delete account');
  await fillIn(page, { Password: teacher.password });
  await press(page, 'Delete my account');
  await refused('Delete', 'Back');

  // Nothing was queued either: by the time news arrives, a held-back write would have left.
  await airplaneMode(page, false);
  await openTab(page, 'Batches');
  for (const name of ['Back online', 'Level 2']) {
    await make.call(teacher, 'updateBatch', { batchId: batch.id, name });
    await expect(batchRow(page, name)).toBeVisible();
  }
  expect(await everything()).toEqual(before);

  await press(page, 'New batch');
  await press(page, 'Create batch');
  await expect(batchRow(page, 'Evening')).toContainText('0 students');
});
