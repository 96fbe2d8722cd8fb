import { carelessness, fumbling } from './pupils';
import { falseAlarms, namedFirst, trialSums, type Trial } from './trials';

const seed = Number(process.argv[2] ?? 4100);
const pupils = Number(process.argv[3] ?? 340);

function print<How>(
  title: string,
  ways: Record<string, How>,
  share: (how: How, trial: Trial) => number,
) {
  console.log(`${title} (${pupils} pupils a cell, seed ${seed})`);
  const rows = Object.entries(ways).map(([way, how], row) => {
    const cells = Object.entries(trialSums).map(([name, sums]) => [
      name,
      `${(100 * share(how, { sums, pupils, seed: seed + row })).toFixed(1)}%`,
    ]);
    return [way, Object.fromEntries(cells)];
  });
  console.table(Object.fromEntries(rows));
}

print('Weak formula named first', fumbling, namedFirst);
print('Careless pupils given a weak formula', carelessness, falseAlarms);
