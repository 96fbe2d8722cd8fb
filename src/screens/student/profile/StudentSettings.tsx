import { useState } from 'react';

import { GroupRow, RowGroup, SwitchRow } from '../../../components/RowGroup';
import { levelOf } from '../../../domain/abacus/syllabus';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/slices/preferences';
import { JoinBatchSheet } from '../JoinBatchSheet';
import { useOwnBatches } from '../useOwnBatches';

export function OwnBatches() {
  const { batches } = useOwnBatches();
  const [joining, setJoining] = useState(false);
  return (
    <>
      <RowGroup title="My batches">
        {batches.map(({ id, name, level }) => (
          <GroupRow
            key={id}
            icon="school"
            hue="violet"
            title={name}
            hint={`Level ${level} · ${levelOf(level).name}`}
          />
        ))}
        <GroupRow
          icon="add"
          hue="green"
          title={batches.length > 0 ? 'Join another batch' : 'Join a batch'}
          onPress={() => setJoining(true)}
        />
      </RowGroup>
      {joining && <JoinBatchSheet onClose={() => setJoining(false)} />}
    </>
  );
}

export function DrillSettings() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const switchFor = (name: 'sound' | 'haptics') => ({
    value: preferences[name],
    onChange: (on: boolean) => dispatch(preferencesChanged({ [name]: on })),
  });
  return (
    <RowGroup title="In a drill">
      <SwitchRow icon="volume-high" hue="blue" title="Sound" {...switchFor('sound')} />
      <SwitchRow icon="phone-portrait" hue="teal" title="Vibration" {...switchFor('haptics')} />
    </RowGroup>
  );
}
