import { useState } from 'react';

import { batchReads } from '../../../api/reads/batches';
import { Page } from '../../../components/layout/Page';
import { LoadState } from '../../../components/Loadable';
import { Dialog } from '../../../components/overlays/Dialog';
import type { TeacherProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useLive } from '../../shared/useLive';
import { useBatch } from '../useBatches';
import { CardsStep } from './CardsStep';
import { NamesStep } from './NamesStep';
import { ReviewStep } from './ReviewStep';
import { useDraftList } from './useDraftList';
import { useImport } from './useImport';

const warnings = {
  adding: {
    title: 'Stop adding students?',
    message: 'Add the same list again to carry on. Nobody will be added twice.',
    confirmLabel: 'Stop',
  },
  unprinted: {
    title: 'Leave without printing?',
    message: 'These passwords are not shown again. Without a card, a child needs a password reset.',
    confirmLabel: 'Leave',
  },
  unadded: {
    title: 'Leave this list?',
    message: 'Nobody has been added yet.',
    confirmLabel: 'Leave',
  },
};

export function AddStudentsScreen({ navigation, route }: TeacherProps<'AddStudents'>) {
  const { batchId } = route.params;
  const batchName = useBatch(batchId).data?.name ?? '';
  const roster = useLive(batchReads.roster(batchId));
  const list = useDraftList(batchId);
  const job = useImport(batchId);
  const [pasted, setPasted] = useState('');
  const [printed, setPrinted] = useState(0);

  function warningNow() {
    if (job.busy) return warnings.adding;
    if (job.total > 0) return job.cards.length > printed ? warnings.unprinted : null;
    return list.draft || pasted.trim() ? warnings.unadded : null;
  }
  const warning = warningNow();
  const guard = useLeaveGuard(warning !== null);

  function step() {
    const page = { subtitle: batchName, onBack: navigation.goBack };
    if (job.total > 0) {
      return <CardsStep {...page} job={job} onPrinted={() => setPrinted(job.cards.length)} />;
    }
    if (!roster.data) {
      return (
        <Page {...page} title="Add students" narrow>
          <LoadState source={roster} />
        </Page>
      );
    }
    const shared = { ...page, list, roster: roster.data, onConfirm: job.start };
    // Once there are corrections to lose, going back asks first.
    if (list.draft?.corrected) return <ReviewStep {...shared} />;
    if (list.draft) return <ReviewStep {...shared} onBack={list.discard} />;
    return <NamesStep {...shared} pasted={pasted} onPaste={setPasted} />;
  }

  return (
    <>
      {step()}
      {guard.asking && warning && (
        <Dialog
          {...warning}
          danger
          cancelLabel="Stay"
          onCancel={guard.stay}
          onConfirm={guard.leave}
        />
      )}
    </>
  );
}
