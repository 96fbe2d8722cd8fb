import { HeroCard } from '../../../components/HeroCard';
import { dayOf } from '../../../domain/calendar';
import { formatNumber, formatRank, plural } from '../../../domain/format';
import { badgeDetails, latestBadge } from '../../../domain/scoring/badges';
import { currentStreak } from '../../../domain/scoring/streak';
import { useAppSelector, useStudent } from '../../../store/hooks';
import { selectActiveDays } from '../../../store/student/activeDays';
import { useBoard } from '../../shared/useBoard';
import { useNow } from '../../shared/useNow';
import { useOwnBatches } from '../useOwnBatches';

export function HomeHero() {
  const { id, displayName, zone, progress } = useStudent();
  const streak = currentStreak(useAppSelector(selectActiveDays), dayOf(useNow(), zone));
  const own = useBoard(useOwnBatches().chosen?.id, 'week').data?.find(
    ({ studentId }) => studentId === id,
  );
  const badge = latestBadge(progress.badges);

  return (
    <HeroCard
      name={displayName}
      chip={
        badge
          ? { label: badgeDetails[badge].name, icon: 'ribbon', hue: 'violet' }
          : { label: 'No badge yet', hue: 'neutral' }
      }
      facts={[
        { icon: 'star', hue: 'amber', label: 'Points', value: formatNumber(progress.points) },
        { icon: 'flame', hue: 'orange', label: 'Streak', value: plural(streak, 'day') },
        // Before anyone scores, a whole batch shares first place, which tells a child nothing.
        {
          icon: 'trophy',
          hue: 'blue',
          label: 'Rank this week',
          value: formatRank(own?.points ? own.rank : null),
        },
      ]}
    />
  );
}
