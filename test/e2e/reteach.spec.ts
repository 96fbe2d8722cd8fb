import { planWith } from '../../dev/builders';
import { readAll } from '../../functions/src/core/refs';
import { answerWithSlip } from '../../src/domain/abacus/slips';
import { defaultTaught, lessonSettings } from '../../src/domain/abacus/syllabus';
import { classOf, docs } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import { expectAccessible } from '../support/browser/accessibility';
import { expectResult, readSum, solve } from '../support/browser/drill';
import { expect, test } from '../support/browser/fixtures';
import { openTab, press, shown, taskCard } from '../support/browser/phone';
import { named, pressPublish } from '../support/browser/tasks';

const lesson = { taught: defaultTaught(5), focus: ['combo+6', 'combo+7'] };
const plan = planWith({ ...lessonSettings(5, lesson), questionCount: 40 }, 600);
const forgetsTheFive = (sum) => answerWithSlip(sum, 'fiveBead', 'combo+7') ?? sum.answer;

test('three children make the same slip, are set its cure, and the group clears', async ({
  deviceOf,
}) => {
  test.slow();
  const { teacher, students } = await classOf(['Ishaan', 'Maya', 'Zoya', 'Noah'], { level: 5 });
  const [ishaan, maya, zoya, noah] = students;
  for (const [seed, child] of students.entries())
    await drill.practice(child, { plan, seed, given: child === noah ? undefined : forgetsTheFive });
  const [desk, zoyas, noahs] = await Promise.all([teacher, zoya, noah].map((one) => deviceOf(one)));
  const group = desk.getByTestId('reteach-group');
  const followUp = desk.getByTestId('follow-up');
  const gridRow = (name) => desk.getByRole('button', { name: `Formulas of ${name}` });

  await test.step('the teacher sees the group, and a mistake on the abacus', async () => {
    await openTab(desk, 'Analytics');
    await expect(gridRow('Zoya')).toHaveAccessibleName(/Needs practice: Combination \+7\./);
    await expect(gridRow('Noah')).toHaveAccessibleName(/Mastered: [^.]*\+7.*Too few sums to tell/);
    await desk.getByRole('button', { name: 'Combination +7 to 3 students' }).click();
    await expect(group).toHaveText(/Combination \+7.*Ishaan.*five-bead forgotten.*Maya.*Zoya/);
    await expectAccessible(desk);

    await group.getByRole('button', { name: 'Zoya' }).click();
    await expect(desk.getByTestId('step')).toContainText('add 2, then take away 5, then add 10');
    await expect(shown(desk, /the five-bead was forgotten/)).toBeVisible();
    await desk.keyboard.press('ArrowRight');
    await expect(desk.getByTestId('step')).toContainText('Carry 1');
    await expectAccessible(desk);
    await press(desk, 'Back');
  });

  await test.step('the task is for those three alone', async () => {
    await press(desk, 'Set practice for 3 students');
    await pressPublish(desk);
    await expect(desk.getByTestId('completion')).toContainText('0/3');
    await press(desk, 'Back');
    await expect(group).toContainText('Practice is already set for 3 students');
    await expect(followUp).toContainText('0 of 3 mended');
    await expect(taskCard(zoyas, 'Combination +7 practice')).toBeVisible();
    await expect(shown(noahs, 'No tasks yet')).toBeVisible();
  });

  await test.step('they get it right', async () => {
    await taskCard(zoyas, 'Combination +7 practice').click();
    for (let sum = 1; sum <= 15; sum++) {
      await expect(named(zoyas, 'heading', `Sum ${sum} of 15`)).toBeVisible();
      await zoyas.keyboard.type(`${solve(await readSum(zoyas))}\n`);
    }
    await expectResult(zoyas, { score: '15 of 15', points: 25 });
    await expect(followUp).toContainText('1 of 3 mended');
    await expect(group).not.toContainText('Zoya');

    const [task] = await readAll(docs.tasks().where('teacherId', '==', teacher.uid));
    for (const child of [ishaan, maya]) await drill.task(child, task.id);
    await expect(followUp).toContainText('It worked');
    await expect(group).toHaveCount(0);
    await followUp.getByRole('button', { name: 'Open the task' }).click();
    await expect(desk.getByTestId('completion')).toContainText('3/3');
  });

  await press(zoyas, 'Done');
  await openTab(zoyas, 'Profile');
  await expect(named(zoyas, 'img', 'Combination +7: Mastered')).toBeVisible();
  await expect(taskCard(noahs, 'Combination +7 practice')).toHaveCount(0);
});
