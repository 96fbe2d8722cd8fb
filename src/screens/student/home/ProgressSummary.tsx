import { Card } from '../../../components/Card';
import { DayCells } from '../../../components/DayCells';
import { FigureTiles } from '../../../components/FigureTiles';
import { Section } from '../../../components/Section';
import { addDays, dayOf, weekOf } from '../../../domain/calendar';
import { recentFigures } from '../../../domain/figures/attempts';
import { formatPace, formatPercent, plural, weekdayNames } from '../../../domain/format';
import { describeStreakGoal } from '../../../domain/scoring/streakGoal';
import { useAppSelector, useStudent } from '../../../store/hooks';
import { selectActiveDays } from '../../../store/student/activeDays';
import { useNow } from '../../shared/useNow';
import { StreakDayCell } from '../StreakDayCell';

/** The current week's active days, and the accuracy and pace of recent attempts. */
export function ProgressSummary() {
  return (
    <>
      <WeekActivity />
      <RecentStatistics />
    </>
  );
}

function WeekActivity() {
  const activeDays = useAppSelector(selectActiveDays);
  const today = dayOf(useNow(), useStudent().zone);
  const weekDays = weekdayNames.map((_name, index) => addDays(weekOf(today), index));
  return (
    <Section title="Your week" hint={describeStreakGoal(activeDays, today)}>
      <Card>
        <DayCells firstWeekday={0}>
          {weekDays.map((day) => (
            <StreakDayCell key={day} day={day} activeDays={activeDays} today={today} />
          ))}
        </DayCells>
      </Card>
    </Section>
  );
}

function RecentStatistics() {
  const { attempts, accuracy, msPerQuestion } = recentFigures(useStudent().progress.recent);
  if (attempts === 0) return null;
  return (
    <Section
      title="How you are doing"
      hint={`Your last ${attempts > 1 ? plural(attempts, 'drill') : 'drill'}`}
    >
      <FigureTiles
        figures={[
          { label: 'Accuracy', value: formatPercent(accuracy), hue: 'green' },
          { label: 'Time per sum', value: formatPace(msPerQuestion), hue: 'blue' },
        ]}
      />
    </Section>
  );
}
