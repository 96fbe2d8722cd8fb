import { Chip } from '../../components/Chip';
import { GroupRow } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { plural } from '../../domain/format';
import type { Work } from '../../domain/model/attempt';
import type { Award } from '../../domain/model/score';
import { pointsOf } from '../../domain/scoring/points';
import { explainAward } from '../../domain/scoring/pointWords';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/slices/account';
import { pointLooks } from '../shared/awardLooks';
import { Panel } from './Panel';

interface Props {
  work: Work;
  award: Award;
  pending: boolean;
  /** The reasons speak to the child, so a teacher sees only the lines. */
  own: boolean;
}

export function PointsCard({ work, award, pending, own }: Props) {
  const offline = useAppSelector(selectOffline);
  const chip = pending ? (
    <Chip label="Pending" icon="cloud-upload-outline" hue="warning" />
  ) : (
    <Chip label="Confirmed" icon="cloud-done-outline" hue="good" />
  );
  return (
    <Panel
      title={`${plural(pointsOf(award), 'point')} earned`}
      trailing={own && chip}
      testID="points"
    >
      {explainAward(work, award).map(({ reason, amount, title, detail }) => (
        <GroupRow
          key={reason}
          {...pointLooks[reason]}
          title={title}
          hint={own ? detail : undefined}
          trailing={
            <Text variant="title" tone={amount > 0 ? 'good' : 'secondary'} tabular>
              +{amount}
            </Text>
          }
        />
      ))}
      {pending && offline && (
        <Text variant="small" tone="secondary">
          Saved on this device. It will be sent when you are back online.
        </Text>
      )}
    </Panel>
  );
}
