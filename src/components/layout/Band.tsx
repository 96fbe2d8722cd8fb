import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, sizes, space } from '../../config/tokens';
import { Avatar } from '../Avatar';
import { IconButton, type IconButtonProps } from '../Button';
import { NavyGround } from '../Card';
import { Chip, type ChipProps } from '../Chip';
import { Mark } from '../Mark';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';
import { Gutter } from './Gutter';
import { Row, Stack } from './Stack';

export interface BandProps {
  title: string;
  subtitle?: string;
  header?: 'inner' | 'tall';
  onBack?: () => void;
  /** Turns the back arrow into a cross with this name, for a screen that is left, not returned from. */
  closeLabel?: string;
  /** An element that renders a `BandPill`, so that it can update without re-rendering the page. */
  pill?: ReactNode;
  actions?: IconButtonProps[];
  /** A card that overhangs the band. */
  hero?: ReactNode;
  /** Makes the band a profile banner, with the initials on its seam. */
  profile?: { name: string; caption?: string; chips?: ChipProps[] };
  /** Keeps the page to a form's width on a tablet. */
  narrow?: boolean;
}

const OVERHANG = 72;
const PORTRAIT = 88;

/** A page's navy header. */
export function Band(props: BandProps) {
  const { header = 'inner', hero, profile, narrow } = props;
  const styles = useStyles();
  const bar = header === 'tall' ? <TallBar {...props} /> : <InnerBar {...props} />;
  if (header === 'inner' && !hero && !profile) return <View style={styles.flat}>{bar}</View>;
  return (
    <View>
      <NavyGround style={[styles.tall, profile && styles.banner, !!hero && styles.underHero]}>
        <View style={styles.emblem}>
          <Mark size={170} />
        </View>
        {bar}
      </NavyGround>
      {!!hero && (
        <Gutter narrow={narrow} style={styles.hero}>
          {hero}
        </Gutter>
      )}
      {profile && (
        <Gutter narrow style={styles.profile}>
          <View style={styles.portrait}>
            <Avatar name={profile.name} size={PORTRAIT} />
          </View>
          <Text variant="figure" align="center">
            {profile.name}
          </Text>
          {!!profile.caption && (
            <Text tone="secondary" align="center" selectable>
              {profile.caption}
            </Text>
          )}
          {profile.chips && (
            <Row wrap justify="center">
              {profile.chips.map((chip, index) => (
                <Chip key={index} {...chip} />
              ))}
            </Row>
          )}
        </Gutter>
      )}
    </View>
  );
}

function Back({ onBack, closeLabel }: BandProps) {
  return (
    onBack && (
      <IconButton
        variant="glass"
        icon={closeLabel ? 'close' : 'arrow-back'}
        label={closeLabel ?? 'Back'}
        onPress={onBack}
      />
    )
  );
}

function Controls({ pill, actions }: BandProps) {
  return (
    <Row>
      {pill}
      {actions?.map((action) => (
        <IconButton key={action.icon} variant="glass" {...action} />
      ))}
    </Row>
  );
}

function TallBar(props: BandProps) {
  const { title, subtitle, onBack } = props;
  return (
    <Gutter style={useStyles().tallBar}>
      {onBack ? <Back {...props} /> : <Mark size={38} />}
      <Stack gap="none" grow>
        <Text variant="figure" tone="onBrand" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="accent" bold numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Controls {...props} />
    </Gutter>
  );
}

function InnerBar(props: BandProps) {
  const { title, subtitle, pill, actions = [] } = props;
  const styles = useStyles();
  // The left side starts as wide as the right, which centres the title, and gives way to a long one.
  const right = Math.max(
    sizes.target,
    actions.length * (sizes.target + space.sm) + (pill ? 96 : 0) - space.sm,
  );
  return (
    <Gutter style={styles.innerBar}>
      <View style={[styles.left, { width: right }]}>
        <Back {...props} />
      </View>
      <View style={styles.middle}>
        <Text
          variant="title"
          tone="onBrand"
          align="center"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            tone="accent"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.right, { minWidth: right }]}>
        <Controls {...props} />
      </View>
    </Gutter>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  flat: {
    borderBottomLeftRadius: radius.band,
    borderBottomRightRadius: radius.band,
    backgroundColor: colors.brand,
  },
  tall: {
    paddingBottom: space.sm,
    borderBottomLeftRadius: radius.tallBand,
    borderBottomRightRadius: radius.tallBand,
    overflow: 'hidden',
  },
  underHero: { paddingBottom: OVERHANG },
  banner: { paddingBottom: PORTRAIT / 2 + space.xs },
  emblem: {
    position: 'absolute',
    top: 4,
    right: -20,
    opacity: 0.07,
    transform: [{ rotate: '-14deg' }],
  },
  tallBar: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  innerBar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
  },
  left: { minWidth: sizes.target, flexShrink: 10_000 },
  middle: { flexGrow: 1, flexShrink: 1 },
  right: { alignItems: 'flex-end' },
  hero: { minHeight: OVERHANG, marginTop: -OVERHANG },
  profile: { gap: space.xs, marginTop: -(PORTRAIT / 2 + space.xs) },
  portrait: {
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
}));
