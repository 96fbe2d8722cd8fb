import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '../../components/layout/Page';
import { LoadState, shownData } from '../../components/Loadable';
import type { Batch } from '../../domain/model/batch';
import { useBatch } from './useBatches';

interface Props {
  batchId: string;
  /** Heads the page that stands in until the batch is there. */
  title: string;
  children: (batch: Batch) => ReactNode;
}

export function WithBatch({ batchId, title, children }: Props) {
  const { goBack } = useNavigation();
  const source = useBatch(batchId);
  const batch = shownData(source);
  if (batch) return children(batch);
  return (
    <Page title={title} onBack={goBack}>
      <LoadState source={source} />
    </Page>
  );
}
