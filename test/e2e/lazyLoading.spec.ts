import { make } from '../functions/support/school';
import { expect, test } from '../support/browser/fixtures';
import { press } from '../support/browser/phone';

test("a failed download of the teacher's screens can be retried", async ({ deviceOf }) => {
  const page = await deviceOf(await make.teacher());
  await page.route(/TeacherNavigator.*\.js/, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByRole('tab', { name: 'Batches' })).toBeVisible();
});

test('a failed download of the first screens can be retried', async ({ deviceOf }) => {
  const page = await deviceOf(await make.teacher());
  await page.route(/Root-.*\.js/, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(page.getByText('Part of the app did not download.')).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByRole('tab', { name: 'Batches' })).toBeVisible();
});
