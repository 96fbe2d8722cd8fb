// Lengths are in the drawing's own units, in which the rods stand 100 apart.

export const ROD_GAP = 100;
export const BEAD = { width: 92, height: 54 };
export const FRAME = 14;
export const BEAM = 16;
/** The room under the frame for each rod's digit. */
export const DIGITS = 72;

const SIDE = FRAME + 6;
const TRAVEL = 42;

export const BEAM_TOP = FRAME + BEAD.height + TRAVEL;
export const FRAME_HEIGHT = BEAM_TOP + BEAM + TRAVEL + 4 * BEAD.height + FRAME;

export const frameWidth = (rods: number) => rods * ROD_GAP + 2 * SIDE;

/** Rod 0, the ones, is at the right. */
export const rodCentre = (rod: number, rods: number) => SIDE + (rods - rod - 0.5) * ROD_GAP;

/** A rod's five beads from the top down. A bead counts when it is pushed toward the beam. */
export function beadsOn({ fiveBead, oneBeads }: { fiveBead: boolean; oneBeads: number }) {
  const ones = [0, 1, 2, 3].map((bead) => ({
    counted: bead < oneBeads,
    top: BEAM_TOP + BEAM + bead * BEAD.height + (bead < oneBeads ? 0 : TRAVEL),
  }));
  return [{ counted: fiveBead, top: FRAME + (fiveBead ? TRAVEL : 0) }, ...ones];
}
