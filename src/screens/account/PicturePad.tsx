import { useState } from 'react';
import { View } from 'react-native';

import { IconWell, type IconName } from '../../components/Icon';
import { Grid } from '../../components/layout/Grid';
import { Row, Stack } from '../../components/layout/Stack';
import { themedStyles } from '../../components/theme/themedStyles';
import { Touchable } from '../../components/Touchable';
import { radius, type Hue } from '../../config/tokens';

const LOCK_LENGTH = 3;
const SLOT = 40;

/** A lock is stored as these names, so they never change. */
const pictures: { name: string; icon: IconName; hue: Hue }[] = [
  { name: 'Fish', icon: 'fish', hue: 'blue' },
  { name: 'Star', icon: 'star', hue: 'amber' },
  { name: 'Flower', icon: 'flower', hue: 'pink' },
  { name: 'Ball', icon: 'football', hue: 'teal' },
  { name: 'Rocket', icon: 'rocket', hue: 'violet' },
  { name: 'Leaf', icon: 'leaf', hue: 'green' },
  { name: 'Paw', icon: 'paw', hue: 'orange' },
  { name: 'Ice cream', icon: 'ice-cream', hue: 'bad' },
  { name: 'Car', icon: 'car-sport', hue: 'indigo' },
];

interface Props {
  /** Shows crosses until the next tap, for a child who cannot read the message. */
  wrong: boolean;
  /** Shows the selected pictures instead of masking them with dots. */
  isUnmasked?: boolean;
  onPicked(names: string[]): void;
}

/** Nine pictures, of which a child taps three in order. */
export function PicturePad({ wrong, isUnmasked, onPicked }: Props) {
  const styles = useStyles();
  const [picked, setPicked] = useState<string[]>([]);

  function pick(name: string) {
    const names = [...picked, name];
    setPicked(names.length < LOCK_LENGTH ? names : []);
    if (names.length === LOCK_LENGTH) onPicked(names);
  }

  return (
    <Stack gap="lg" style={styles.pad}>
      <Row
        justify="center"
        accessible
        role="img"
        aria-label={`${picked.length} of ${LOCK_LENGTH} pictures picked`}
      >
        {Array.from({ length: LOCK_LENGTH }, (_, index) => {
          const picture = pictures.find(({ name }) => name === picked[index]);
          if (picture && isUnmasked)
            return <IconWell key={index} icon={picture.icon} hue={picture.hue} size={SLOT} />;
          if (picture) return <IconWell key={index} icon="ellipse" hue="blue" size={SLOT} />;
          if (wrong && picked.length === 0)
            return <IconWell key={index} icon="close" hue="bad" size={SLOT} />;
          return <View key={index} style={styles.slot} />;
        })}
      </Row>
      <Grid columns={3}>
        {pictures.map(({ name, icon, hue }) => (
          <Touchable key={name} aria-label={name} style={styles.picture} onPress={() => pick(name)}>
            <IconWell icon={icon} hue={hue} size={72} />
          </Touchable>
        ))}
      </Grid>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pad: { width: 240, alignSelf: 'center' },
  picture: { alignItems: 'center' },
  slot: {
    width: SLOT,
    height: SLOT,
    borderRadius: radius.well,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
