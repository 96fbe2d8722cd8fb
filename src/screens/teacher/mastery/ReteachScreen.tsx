import { batchReads } from '../../../api/reads/batches';
import { commonReads } from '../../../api/reads/common';
import { Grid } from '../../../components/layout/Grid';
import { Page } from '../../../components/layout/Page';
import { Loadable } from '../../../components/Loadable';
import { Section } from '../../../components/Section';
import { ShowMore } from '../../../components/ShowMore';
import { DAY, monthOf } from '../../../domain/calendar';
import { localDay } from '../../../domain/format';
import { followUps } from '../../../domain/mastery/followUp';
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
          <>
            {groups.length === 0 ? (
              <NothingToReteach anyWork={anyWork} />
            ) : (
              <Section title="Who slips on what" hint="Tap a mistake to see it on the abacus.">
                <Grid gap="md">
                  {groups.map((group) => (
                    <GroupCard key={group.formula} batch={batch} group={group} alreadySet={set} />
                  ))}
                </Grid>
              </Section>
            )}
            {set.length > 0 && (
              <Section title="Did it work?" hint="A run of right answers mends a formula.">
                <ShowMore items={set} atFirst={6} of="the tasks set">
                  {(shown) => (
                    <Grid gap="md">
                      {shown.map((followUp) => (
                        <FollowUpCard key={followUp.task.taskId} followUp={followUp} now={now} />
                      ))}
                    </Grid>
                  )}
                </ShowMore>
              </Section>
            )}
          </>
        )}
      </Loadable>
    </Page>
  );
}
