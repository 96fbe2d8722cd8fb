import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '../config/tokens';

// Each rod's beads by height. Those pushed against the beam count, so the mark reads 1, 2, 8.
const RODS = [
  { x: 20, resting: [13], counted: [49] },
  { x: 50, resting: [13], counted: [49, 65] },
  { x: 80, resting: [], counted: [23, 49, 65, 81] },
];

function Beads({ which, color }: { which: 'resting' | 'counted'; color: string }) {
  const outlines = RODS.flatMap((rod) =>
    rod[which].map((y) => `M${rod.x - 11} ${y}l7 -5.5h8l7 5.5l-7 5.5h-8z`),
  );
  return (
    <Path
      d={outlines.join('')}
      fill={color}
      stroke={color}
      strokeWidth={4}
      strokeLinejoin="round"
    />
  );
}

/** Amber beads on a beam, for a navy ground. */
export function Mark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {RODS.map(({ x }) => (
          <Rect key={x} x={x - 1.5} y={1} width={3} height={98} rx={1.5} fill={brandColors.rod} />
        ))}
        <Rect x={2} y={32.5} width={96} height={7} rx={3.5} fill={brandColors.onBrand} />
        <Beads which="resting" color={brandColors.rod} />
        <Beads which="counted" color={brandColors.accent} />
      </Svg>
    </View>
  );
}
