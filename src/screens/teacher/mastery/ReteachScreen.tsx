import { batchReads } from '../../../api/reads/batches';
import { commonReads } from '../../../api/reads/common';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Columns } from '../../../components/layout/Columns';
import { Page } from '../../../components/layout/Page';
import { Loadable } from '../../../components/Loadable';
import { Section } from '../../../components/Section';
import { ShowMore } from '../../../components/ShowMore';
import { DAY, monthOf } from '../../../domain/calendar';
import { localDay } from '../../../domain/format';
import { followUps, type FollowUp } from '../../../domain/mastery/followUp';
import type { Millis } from '../../../domain/model/time';
import type { TeacherProps } from '../../navigation/routes';
import { derived, useLive } from '../../shared/useLive';
import { useNow } from '../../shared/useNow';
import { FollowUpCard } from './FollowUpCard';
import { GroupCard } from './GroupCard';
import { NothingToReteach } from './NothingToReteach';
import { useLearners } from './useLearners';

/** Tasks are followed up if they fall due in the months that this many days reach, either way. */
const DAYS_FOLLOWED = 60;

export function ReteachScreen({ navigation, route }: TeacherProps<'Reteach'>) {
  const { batchId } = route.params;
  const now = useNow();
  const monthIn = (days: number) => monthOf(localDay(now + days * DAY));
  const batch = useLive(commonReads.batch(batchId));
  const students = useLearners(batchId);
  const calendar = useLive(
    batchReads.calendar(batchId, monthIn(-DAYS_FOLLOWED), monthIn(DAYS_FOLLOWED)),
  );
  const data =
    batch.data && students.data && calendar.data
      ? {
          ...students.data,
          batch: batch.data,
          set: followUps(calendar.data, students.data.learners, now),
        }
      : undefined;

  return (
    <Page title="Reteach next" subtitle={batch.data?.name} onBack={navigation.goBack}>
      <Loadable source={derived(data, batch, students, calendar)}>
        {({ batch, groups, anyWork, set }) => (
          <Columns
            left={
              <Section title="Who slips on what" hint="Each mistake opens on the abacus">
                {groups.length === 0 && <NothingToReteach anyWork={anyWork} />}
                {groups.map((group) => (
                  <GroupCard key={group.formula} batch={batch} group={group} alreadySet={set} />
                ))}
              </Section>
            }
            right={<FollowUpSection items={set} now={now} />}
          />
        )}
      </Loadable>
    </Page>
  );
}

function FollowUpSection({ items, now }: { items: FollowUp[]; now: Millis }) {
  return (
    <Section title="Did it work?" hint="A run of right answers mends a formula">
      {items.length === 0 && (
        <Card>
          <EmptyState
            compact
            icon="pulse-outline"
            title="No practice set lately"
            hint="Set practice for a group, and see here who has mended the formula."
          />
        </Card>
      )}
      <ShowMore items={items} atFirst={5} of="the tasks set">
        {(visibleItems) =>
          visibleItems.map((item) => (
            <FollowUpCard key={item.task.taskId} followUp={item} now={now} />
          ))
        }
      </ShowMore>
    </Section>
  );
}
