import { useState } from 'react';

import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/forms/Stepper';
import { TextField } from '../../../components/forms/TextField';
import { GroupRow, SwitchRow } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { freePracticeCaps, type Batch } from '../../../domain/model/batch';
import { nameProblem } from '../../../domain/text';
import { describeZone } from '../../../domain/timeZones';
import type { TeacherProps } from '../../navigation/routes';
import { WithBatch } from '../WithBatch';
import { Archiving } from './Archiving';
import { BatchForm, ifChanged, type BatchChanges } from './BatchForm';
import { LevelField } from './LevelField';
import { ZoneSheet } from './ZoneSheet';

const SUGGESTED_CAP = 50;

export function BatchSettingsScreen({ route }: TeacherProps<'BatchSettings'>) {
  return (
    <WithBatch batchId={route.params.batchId} title="Batch settings">
      {(batch) => <Settings batch={batch} />}
    </WithBatch>
  );
}

function Settings({ batch }: { batch: Batch }) {
  const [edits, setEdits] = useState<BatchChanges>({});
  const [choosingZone, setChoosingZone] = useState(false);
  const edit = (change: BatchChanges) => setEdits((earlier) => ({ ...earlier, ...change }));
  const {
    name = batch.name,
    level = batch.level,
    timeZone = batch.zone.name,
    freePracticeCap = batch.freePracticeCap,
  } = edits;

  return (
    <BatchForm
      title="Batch settings"
      batch={batch}
      invalid={nameProblem(name) !== null}
      changes={{
        name: ifChanged(name, batch.name),
        level: ifChanged(level, batch.level),
        timeZone: ifChanged(timeZone, batch.zone.name),
        freePracticeCap: ifChanged(freePracticeCap, batch.freePracticeCap),
      }}
    >
      <Card gap="lg">
        <TextField
          label="Name"
          value={name}
          error={nameProblem(name)}
          onChangeText={(typed) => edit({ name: typed })}
        />
        <LevelField
          value={level}
          onChange={(chosen) => edit({ level: chosen })}
          hint="A new level resets the syllabus to that level’s formulas."
        />
      </Card>
      <Card gap="xs">
        <GroupRow
          icon="globe"
          hue="teal"
          title="Time zone"
          hint={describeZone(timeZone)}
          onPress={() => setChoosingZone(true)}
        />
        <Text variant="small" tone="secondary">
          Days, weeks, streaks and repeating tasks follow it.
        </Text>
      </Card>
      <Card>
        <SwitchRow
          icon="speedometer"
          hue="amber"
          title="Cap free practice"
          hint="Limits what it adds to the leaderboard."
          value={freePracticeCap !== null}
          onChange={(on) =>
            edit({ freePracticeCap: on ? (batch.freePracticeCap ?? SUGGESTED_CAP) : null })
          }
        />
        {freePracticeCap !== null && (
          <Stepper
            label="Points a day"
            hint="For each student. Their own totals still count every point."
            {...freePracticeCaps}
            step={10}
            value={freePracticeCap}
            onChange={(points) => edit({ freePracticeCap: points })}
          />
        )}
      </Card>
      <Archiving batch={batch} />
      {choosingZone && (
        <ZoneSheet
          onChoose={(chosen) => edit({ timeZone: chosen })}
          onClose={() => setChoosingZone(false)}
        />
      )}
    </BatchForm>
  );
}
