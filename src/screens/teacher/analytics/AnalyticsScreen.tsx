import { useDeferredValue, useState } from 'react';

import { Deferred } from '../../../components/Deferred';
import { EmptyState } from '../../../components/EmptyState';
import { Select } from '../../../components/forms/Select';
import { Page } from '../../../components/layout/Page';
import { Loadable, shownData } from '../../../components/Loadable';
import { Section } from '../../../components/Section';
import type { Register } from '../../../domain/figures/analytics';
import { describeRange } from '../../../domain/figures/rangeChoice';
import type { Batch } from '../../../domain/model/batch';
import type { TeacherTabProps } from '../../navigation/routes';
import { useAction } from '../../shared/useAction';
import { BatchMastery } from '../mastery/BatchMastery';
import { GradebookSheet } from '../paperwork/GradebookSheet';
import { useBatches } from '../useBatches';
import { useRegister } from '../useRegister';
import { BatchFigures } from './BatchFigures';
import { RangePicker } from './RangePicker';
import { useRange } from './useRange';

export function AnalyticsScreen({ route, navigation }: TeacherTabProps<'Analytics'>) {
  const source = useBatches();
  const batches = [...(shownData(source) ?? [])].sort(
    (a, b) => Number(a.archived) - Number(b.archived),
  );
  const batch = batches.find(({ id }) => id === route.params?.batchId) ?? batches[0];
  if (batch) return <BatchAnalytics batch={batch} batches={batches} navigation={navigation} />;
  return (
    <Page title="Analytics">
      <Loadable source={source}>
        {() => (
          <EmptyState
            icon="stats-chart-outline"
            title="No batches yet"
            hint="Once a batch has done some drills, this shows who is improving and who needs help."
            action={{ label: 'Go to Batches', onPress: () => navigation.navigate('Batches') }}
          />
        )}
      </Loadable>
    </Page>
  );
}

interface Props extends Pick<TeacherTabProps<'Analytics'>, 'navigation'> {
  batch: Batch;
  batches: Batch[];
}

function BatchAnalytics({ batch, batches, navigation }: Props) {
  const { chosen, range, picker } = useRange(batch);
  const register = useRegister(batch, range);
  const refresh = useAction(register.retry);
  const [exporting, setExporting] = useState(false);
  const isReportAvailable = register.status === 'loading' || shownData(register) !== undefined;

  return (
    <Page title="Analytics" onRefresh={refresh.run} refreshing={refresh.busy}>
      <Select
        label="Batch"
        hideLabel
        options={batches.map(({ id, name, archived }) => ({
          value: id,
          label: archived ? `${name} (archived)` : name,
        }))}
        value={batch.id}
        onChange={(batchId) => navigation.setParams({ batchId })}
      />
      {batch.studentCount === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No students yet"
          hint="Figures appear as soon as students join and do a drill."
          action={{
            label: 'Open the batch',
            onPress: () => navigation.navigate('Batch', { batchId: batch.id }),
          }}
        />
      ) : (
        <>
          <RangePicker {...picker} />
          <Section
            title="Overview"
            hint={describeRange(chosen)}
            action={{
              label: 'Gradebook',
              icon: 'download-outline',
              onPress: () => setExporting(true),
            }}
          />
          <Loadable source={register}>
            {(data) => <Report key={batch.id} register={data} />}
          </Loadable>
          {/* Outside `Loadable`, so that a change of range neither remounts nor refetches it. */}
          {isReportAvailable && (
            <Deferred>
              <BatchMastery batchId={batch.id} />
            </Deferred>
          )}
        </>
      )}
      {exporting && (
        <GradebookSheet batch={batch} range={range} onClose={() => setExporting(false)} />
      )}
    </Page>
  );
}

function Report({ register }: { register: Register }) {
  // When a whole class hands in at once, the charts skip ahead and touches come first.
  const settled = useDeferredValue(register);
  return <BatchFigures register={settled} />;
}
