import { NavyCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Grid } from '../../components/layout/Grid';
import { Row, Stack } from '../../components/layout/Stack';
import { Rise } from '../../components/Rise';
import { Text } from '../../components/Text';
import { plural } from '../../domain/format';
import type { Award } from '../../domain/model/score';
import { badgeDetails } from '../../domain/scoring/badges';
import { badgeLooks } from '../shared/awardLooks';

/** The best that an attempt beat and the badges that it won, if any. */
export function Honours({ award, correct }: { award: Award; correct: number }) {
  if (!award.newBest && award.badges.length === 0) return null;
  return (
    <Rise>
      <NavyCard>
        <Grid minWidth={140} gap="md" balanced>
          {award.newBest && (
            <Honour icon="trophy" kind="Personal best" name={plural(correct, 'right answer')} />
          )}
          {award.badges.map((code) => (
            <Honour
              key={code}
              icon={badgeLooks[code].icon}
              kind="New badge"
              name={badgeDetails[code].name}
            />
          ))}
        </Grid>
      </NavyCard>
    </Rise>
  );
}

function Honour({ icon, kind, name }: { icon: IconName; kind: string; name: string }) {
  return (
    <Row accessible role="group" aria-label={`${kind}: ${name}`}>
      <Icon name={icon} size={28} tone="accent" />
      <Stack gap="none" grow>
        <Text variant="caption" tone="accent">
          {kind}
        </Text>
        <Text variant="strong" tone="onBrand">
          {name}
        </Text>
      </Stack>
    </Row>
  );
}
