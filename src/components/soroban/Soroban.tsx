import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { brandColors } from '../../config/tokens';
import { rodsShowing } from '../../domain/abacus/soroban';
import { digitCount, wholeNumbers } from '../../domain/questions/numbers';
import { Text } from '../Text';
import { Bead } from './Bead';
import {
  beadsOn,
  BEAM,
  BEAM_TOP,
  DIGITS,
  FRAME,
  FRAME_HEIGHT,
  frameWidth,
  ROD_GAP,
  rodCentre,
} from './geometry';

interface Props {
  rods: number;
  value: number;
  /** What it showed a step ago. Each bead that has moved since bears an arrow. */
  earlier: number;
  /** The rod being worked. */
  litRod?: number;
  /** The room that it may fill. */
  box: { width: number; height: number };
}

/** A soroban, for a navy ground. The beads that count are amber. */
export function Soroban({ rods, value, earlier, litRod, box }: Props) {
  const [width, height] = [frameWidth(rods), FRAME_HEIGHT + DIGITS];
  const scale = Math.min(box.width / width, box.height / height);
  const earlierBeads = rodsShowing(earlier, rods).map(beadsOn);
  const digitType = {
    width: ROD_GAP * scale,
    fontSize: Math.max(14, 48 * scale),
    lineHeight: Math.max(16, 56 * scale),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Abacus showing ${value}`}
      style={{ width: width * scale, height: height * scale }}
    >
      <Framework rods={rods} litRod={litRod} scale={scale} />
      {rodsShowing(value, rods).map((shown, position) => (
        <Fragment key={shown.rod}>
          {beadsOn(shown).map((bead, index) => (
            <Bead
              key={index}
              {...bead}
              earlierTop={earlierBeads[position]?.[index]?.top ?? bead.top}
              centre={rodCentre(shown.rod, rods)}
              scale={scale}
            />
          ))}
          {(shown.rod < digitCount(value) || shown.rod === litRod) && (
            <Text
              tone={shown.rod === litRod ? 'accent' : 'onBrand'}
              align="center"
              bold
              allowFontScaling={false}
              style={[
                styles.digit,
                digitType,
                { left: (rodCentre(shown.rod, rods) - ROD_GAP / 2) * scale },
              ]}
            >
              {shown.digit}
            </Text>
          )}
        </Fragment>
      ))}
    </View>
  );
}

function Framework({ rods, litRod, scale }: Pick<Props, 'rods' | 'litRod'> & { scale: number }) {
  const width = frameWidth(rods);
  const everyRod = wholeNumbers(0, rods - 1);
  const edge = {
    x: FRAME / 2,
    y: FRAME / 2,
    width: width - FRAME,
    height: FRAME_HEIGHT - FRAME,
    rx: 22,
  };
  const upright = (rod: number, thickness: number) => ({
    x: rodCentre(rod, rods) - thickness / 2,
    y: edge.y,
    width: thickness,
    height: edge.height,
  });
  return (
    <Svg
      width={width * scale}
      height={FRAME_HEIGHT * scale}
      viewBox={`0 0 ${width} ${FRAME_HEIGHT}`}
    >
      <Rect {...edge} fill={brandColors.onAccent} />
      {litRod !== undefined && <Rect {...upright(litRod, ROD_GAP)} fill={brandColors.glass} />}
      {everyRod.map((rod) => (
        <Rect key={rod} {...upright(rod, 8)} fill={brandColors.onBrandSoft} opacity={0.55} />
      ))}
      <Rect x={edge.x} y={BEAM_TOP} width={edge.width} height={BEAM} fill={brandColors.onBrand} />
      <Rect {...edge} fill="none" stroke={brandColors.onBrand} strokeWidth={FRAME} />
      {/* A real soroban has a dot on its beam at the ones, the thousands and the millions. */}
      {everyRod
        .filter((rod) => rod % 3 === 0)
        .map((rod) => (
          <Circle
            key={rod}
            cx={rodCentre(rod, rods)}
            cy={BEAM_TOP + BEAM / 2}
            r={5}
            fill={brandColors.onAccent}
          />
        ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ digit: { position: 'absolute', bottom: 0 } });
