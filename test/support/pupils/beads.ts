/*
 * A soroban worked as a child works it: try the beads, and reach for a formula when they are not
 * there. It shares nothing with src/domain, so that each checks the other.
 */

/** True for each bead that touches the beam. */
interface Rod {
  heaven: boolean[];
  earth: boolean[];
}

/** Moves the beads of a digit to the beam or away from it, if they are all free to go. */
function push(rod: Rod, digit: number, toBeam: boolean): boolean {
  const wanted: [boolean[], number][] = [
    [rod.heaven, digit > 4 ? 1 : 0],
    [rod.earth, digit > 4 ? digit - 5 : digit],
  ];
  if (wanted.some(([deck, count]) => deck.filter((bead) => bead !== toBeam).length < count))
    return false;
  for (const [deck, count] of wanted) {
    for (let moved = 0; moved < count; moved++) deck[deck.indexOf(!toBeam)] = toBeam;
  }
  return true;
}

const pushByFive = (rod: Rod, digit: number, toBeam: boolean) =>
  digit < 5 && rod.heaven[0] !== toBeam && push(rod, 5 - digit, !toBeam) && push(rod, 5, toBeam);

export function workOnBeads(operands: number[]): { total: number; formulas: string[] } {
  const rods = Array.from({ length: 8 }, (): Rod => ({
    heaven: [false],
    earth: [false, false, false, false],
  }));
  const formulas: string[] = [];

  function work(place: number, digit: number, adding: boolean) {
    const rod = rods[place];
    if (!rod) throw new Error('There is nothing left to borrow from.');
    const name = `${adding ? '+' : '-'}${digit}`;
    if (push(rod, digit, adding)) return;
    if (pushByFive(rod, digit, adding)) {
      formulas.push(`small${name}`);
      return;
    }
    if (push(rod, 10 - digit, !adding)) formulas.push(`big${name}`);
    else if (pushByFive(rod, 10 - digit, !adding)) formulas.push(`combo${name}`);
    else throw new Error(`No beads can make ${name}.`);
    work(place + 1, 1, adding);
  }

  for (const operand of operands) {
    const written = [...String(Math.abs(operand))];
    written.forEach((digit, at) => work(written.length - 1 - at, Number(digit), operand > 0));
  }
  const shown = rods.map(({ heaven, earth }) => (heaven[0] ? 5 : 0) + earth.filter(Boolean).length);
  return { total: Number(shown.reverse().join('')), formulas };
}
