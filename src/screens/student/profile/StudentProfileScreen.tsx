import { useState } from 'react';

import { practiceReads } from '../../../api/reads/practice';
import { Card } from '../../../components/Card';
import { TrendCharts } from '../../../components/charts/TrendCharts';
import { EmptyState } from '../../../components/EmptyState';
import { FactCards } from '../../../components/FactCards';
import { Columns } from '../../../components/layout/Columns';
import { Page } from '../../../components/layout/Page';
import { Loadable } from '../../../components/Loadable';
import { FormulaMap } from '../../../components/mastery/FormulaMap';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { dayOf } from '../../../domain/calendar';
import { formatNumber, plural } from '../../../domain/format';
import type { AttemptLine } from '../../../domain/model/attempt';
import { longestStreak } from '../../../domain/scoring/streak';
import { useAppSelector, useStudent } from '../../../store/hooks';
import { selectActiveDays } from '../../../store/student/activeDays';
import { AccountSettings } from '../../account/AccountSettings';
import { SharedDeviceSettings } from '../../account/SharedDeviceSettings';
import type { StudentTabProps } from '../../navigation/routes';
import { useLive } from '../../shared/useLive';
import { useNow } from '../../shared/useNow';
import { PointsGuide } from '../PointsGuide';
import { BadgeShelf } from './BadgeShelf';
import { StreakCalendar } from './StreakCalendar';
import { DrillSettings, OwnBatches } from './StudentSettings';

export function StudentProfileScreen({ navigation }: StudentTabProps<'Profile'>) {
  const { id, displayName, username, zone, progress } = useStudent();
  const activeDays = useAppSelector(selectActiveDays);
  const today = dayOf(useNow(), zone);
  const mastery = useLive(practiceReads.mastery(id));
  const [guiding, setGuiding] = useState(false);
  const bestStreak = plural(longestStreak(activeDays), 'day');

  const achievements = (
    <>
      <FactCards
        facts={[
          { icon: 'person', hue: 'indigo', label: 'Username', value: username },
          { icon: 'star', hue: 'amber', label: 'Points', value: formatNumber(progress.points) },
          { icon: 'barbell', hue: 'teal', label: 'Drills', value: formatNumber(progress.drills) },
          { icon: 'flame', hue: 'orange', label: 'Best streak', value: bestStreak },
        ]}
      />
      <RowGroup>
        <GroupRow
          icon="time"
          title="History"
          hint="Open any result again"
          onPress={() => navigation.navigate('History')}
        />
        <GroupRow
          icon="help"
          hue="pink"
          title="How to earn points"
          onPress={() => setGuiding(true)}
        />
      </RowGroup>
      <BadgeShelf progress={{ ...progress, activeDays }} today={today} />
      <StreakCalendar activeDays={activeDays} today={today} />
      <Section title="My formulas">
        <Loadable source={mastery} quiet>
          {(known) => <FormulaMap mastery={known?.mastery} />}
        </Loadable>
      </Section>
    </>
  );

  return (
    <Page title="Profile" profile={{ name: displayName }}>
      <Columns
        left={achievements}
        right={
          <>
            <ForParents lines={progress.recent} />
            <OwnBatches />
            <SharedDeviceSettings />
            <DrillSettings />
            <AccountSettings />
          </>
        }
      />
      {guiding && <PointsGuide onClose={() => setGuiding(false)} />}
    </Page>
  );
}

function ForParents({ lines }: { lines: AttemptLine[] }) {
  const enough = lines.length > 1;
  return (
    <Section title="For parents" hint={enough ? `The last ${lines.length} drills` : undefined}>
      {enough ? (
        <TrendCharts lines={lines} />
      ) : (
        <Card>
          <EmptyState
            compact
            icon="analytics-outline"
            title="No trend yet"
            hint="After two drills, accuracy and speed are charted here."
          />
        </Card>
      )}
    </Section>
  );
}
