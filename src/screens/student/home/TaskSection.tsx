import { useState } from 'react';

import { Stack } from '../../../components/layout/Stack';
import { Section } from '../../../components/Section';
import type { Homework } from '../../../domain/homework/homework';
import type { Millis } from '../../../domain/model/time';
import { useAppSelector } from '../../../store/hooks';
import { selectOffline } from '../../../store/slices/account';
import { TaskCard } from './TaskCard';

interface Props {
  title: string;
  items: Homework[];
  /** The number of `items` listed until the section is expanded. Defaults to all of them. */
  collapsedCount?: number;
  now: Millis;
  onPressItem(item: Homework): void;
}

export function TaskSection({ title, items, collapsedCount = Infinity, now, onPressItem }: Props) {
  const isOffline = useAppSelector(selectOffline);
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${items.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={title} action={items.length > collapsedCount ? toggleAction : undefined}>
      <Stack gap="sm">
        {visibleItems.map((item) => (
          <TaskCard
            key={item.task.id}
            item={item}
            now={now}
            offline={isOffline}
            onPress={() => onPressItem(item)}
          />
        ))}
      </Stack>
    </Section>
  );
}
