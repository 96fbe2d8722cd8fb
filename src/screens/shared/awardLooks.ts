import type { IconName } from '../../components/Icon';
import type { Hue } from '../../config/tokens';
import type { BadgeCode, PointReason } from '../../domain/model/score';

interface Look {
  icon: IconName;
  hue: Hue;
}

export const pointLooks: Record<PointReason, Look> = {
  correct: { icon: 'checkmark-circle', hue: 'green' },
  completion: { icon: 'calendar', hue: 'blue' },
  improvement: { icon: 'trending-up', hue: 'violet' },
  streak: { icon: 'flame', hue: 'orange' },
};

export const badgeLooks: Record<BadgeCode, Look> = {
  first_test: { icon: 'school', hue: 'blue' },
  streak_7: { icon: 'flame', hue: 'orange' },
  accuracy_90: { icon: 'flash', hue: 'violet' },
  hundred_done: { icon: 'rocket', hue: 'teal' },
};
