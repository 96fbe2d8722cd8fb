import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '../config/tokens';

// Each rod's beads by height. Those pushed against the beam count, so the mark reads 1, 2, 8.
const RODS = [
  { x: 22.5, resting: [13], counted: [47] },
  { x: 50, resting: [13], counted: [47, 62] },
  { x: 77.5, resting: [], counted: [25, 47, 62, 77] },
];

function Beads({ which, color }: { which: 'resting' | 'counted'; color: string }) {
  const outlines = RODS.flatMap((rod) =>
    rod[which].map((y) => `M${rod.x - 9} ${y}l4 -4h10l4 4l-4 4h-10z`),
  );
  return (
    <Path
      d={outlines.join('')}
      fill={color}
      stroke={color}
      strokeWidth={6}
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
        <Rect
          x={2}
          y={2}
          width={96}
          height={96}
          rx={14}
          fill="none"
          stroke={brandColors.onBrand}
          strokeWidth={4}
        />
        <Rect x={2} y={33} width={96} height={6} fill={brandColors.onBrand} />
        <Beads which="resting" color={brandColors.rod} />
        <Beads which="counted" color={brandColors.accent} />
      </Svg>
    </View>
  );
}
