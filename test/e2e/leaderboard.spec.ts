import { classOf, docs } from '../functions/support/school';
import { drill } from '../functions/support/scores';
import { expect, test } from '../support/browser/fixtures';
import { openTab, press } from '../support/browser/phone';

/** Creates a batch with Yusuf and Zoya, and opens its leaderboard as Zoya. */
async function openLeaderboard(deviceOf, contextOptions = undefined) {
  const { batch, students } = await classOf(['Yusuf', 'Zoya']);
  const zoya = students[1];
  const page = await deviceOf(zoya, contextOptions);
  await openTab(page, 'Leaderboard');
  const rows = page.getByTestId('board-row');
  await expect(rows).toHaveCount(2);
  return { page, rows, batch, zoya };
}

/** Starts counting non-zero row translations, and returns a getter for the count. */
async function countRowTranslations(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { count: 0 };
    const observer = new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        const isRow = target.dataset.testid === 'board-row';
        if (isRow && target.style.transform !== 'translateY(0px)') state.count++;
      }
    });
    observer.observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return state;
  });
  return () => counter.evaluate(({ count }) => count);
}

test('a leaderboard of 300 is paginated, with the own row in the viewport', async ({
  deviceOf,
}) => {
  const { page, rows, batch } = await openLeaderboard(deviceOf);
  const nameEntries = Array.from({ length: 298 }, (_, index) => [`id${index}`, `Child ${index}`]);
  await docs.board(batch.id).set({ names: Object.fromEntries(nameEntries) }, { merge: true });
  await expect(rows).toHaveCount(30);
  await press(page, 'Show 40 more of the leaderboard');
  await expect(rows).toHaveCount(70);
  await expect(page.getByTestId('own-row')).toBeInViewport({ ratio: 1 });
});

test('leaderboard rows animate when the order changes', async ({ deviceOf }) => {
  const { page, zoya } = await openLeaderboard(deviceOf);
  const getTranslationCount = await countRowTranslations(page);
  await drill.practice(zoya);
  await expect.poll(getTranslationCount).toBeGreaterThan(0);
});

test('leaderboard rows reorder without animation under reduced motion', async ({ deviceOf }) => {
  const { page, rows, zoya } = await openLeaderboard(deviceOf, { reducedMotion: 'reduce' });
  const getTranslationCount = await countRowTranslations(page);
  await drill.practice(zoya);
  await expect(rows.first()).toHaveAccessibleName('Rank 1, Zoya, you, 5 points, 100% right');
  expect(await getTranslationCount()).toBe(0);
});
