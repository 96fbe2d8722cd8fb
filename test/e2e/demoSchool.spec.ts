import { loadSchool } from '../../dev/school/load';
import { auth, db } from '../support/backend';
import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';

test('demo school: it loads, its logins work, and a child has tasks to try', async ({
  deviceOf,
}) => {
  test.slow();
  const { teacher, batches } = await loadSchool({ db, auth });

  const child = await deviceOf(batches[0].students[0]);
  for (const title of ['Daily combinations', 'Combinations test', 'Flash warm-up']) {
    await expect(child.getByText(title).first()).toBeVisible();
  }
  await expectAccessible(child);

  const tutor = await deviceOf(teacher);
  await expect(tutor.getByRole('tab', { name: 'Batches' })).toBeVisible();
});
