import { memo, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '../../config/tokens';
import { glide } from '../theme/glide';
import { useReducedMotion } from '../theme/useReducedMotion';
import { BEAD } from './geometry';

const SLIDE_MS = 380;

// Two cones joined at their bases, lit from the upper left.
const BODY =
  'M32 1H60Q63 1 65 3L89 24Q92 27 89 30L65 51Q63 53 60 53H32Q29 53 27 51L3 30Q0 27 3 24L27 3Q29 1 32 1Z';
const UNDERSIDE =
  'M1.5 27H90.5Q90.5 28.5 89 30L65 51Q63 53 60 53H32Q29 53 27 51L3 30Q1.5 28.5 1.5 27Z';
const GLEAM = 'M33 5H42L31 24H12Z';
const ARROWS = { up: 'M46 40V15M35 25L46 14L57 25', down: 'M46 14V39M35 29L46 40L57 29' };

interface Props {
  centre: number;
  top: number;
  /** Where it was a step ago. */
  earlierTop: number;
  counted: boolean;
  scale: number;
}

export const Bead = memo(function Bead({ centre, top, earlierTop, counted, scale }: Props) {
  const still = useReducedMotion();
  const [place] = useState(() => new Animated.Value(still ? top : earlierTop));

  useEffect(() => {
    if (still) place.setValue(top);
    else glide(place, top, SLIDE_MS).start();
  }, [place, top, still]);

  const where = {
    left: (centre - BEAD.width / 2) * scale,
    transform: [{ translateY: Animated.multiply(place, scale) }],
  };
  return (
    <Animated.View style={[styles.bead, where]}>
      <Svg
        width={BEAD.width * scale}
        height={BEAD.height * scale}
        viewBox={`0 0 ${BEAD.width} ${BEAD.height}`}
      >
        <Path d={BODY} fill={counted ? brandColors.accent : brandColors.rod} />
        <Path
          d={UNDERSIDE}
          fill={counted ? brandColors.danger : brandColors.brand}
          opacity={0.22}
        />
        <Path d={GLEAM} fill={brandColors.onBrand} opacity={0.4} />
        {top !== earlierTop && (
          <Path
            d={top < earlierTop ? ARROWS.up : ARROWS.down}
            fill="none"
            stroke={brandColors.onAccent}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ bead: { position: 'absolute', top: 0 } });
