import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { batchReads } from '../../../api/reads/batches';
import { Button, IconButton } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { Grid } from '../../../components/layout/Grid';
import { Row, Stack } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import { Dialog } from '../../../components/overlays/Dialog';
import { useToast } from '../../../components/overlays/Toast';
import { Text } from '../../../components/Text';
import { DASH, formatDate } from '../../../domain/format';
import type { Batch } from '../../../domain/model/batch';
import { useSession } from '../../../store/hooks';
import { useAction } from '../../shared/useAction';
import { useLive } from '../../shared/useLive';
import { useNow } from '../../shared/useNow';
import { useCopy, useShare } from '../../shared/useShare';
import { invitation } from './wording';

export function JoinCodeCard({ batch: { id: batchId, name } }: { batch: Batch }) {
  const { call } = useSession();
  const toast = useToast();
  const copy = useCopy();
  const share = useShare();
  const now = useNow();
  const { data: issued } = useLive(batchReads.joinCode(batchId));
  const [asking, setAsking] = useState(false);
  const usable = issued && issued.expiresAt > now ? issued : null;

  const renew = useAction(async () => {
    const { expiresAt } = await call('renewJoinCode', { batchId, replace: false });
    toast(`Code renewed until ${formatDate(expiresAt)}`);
  });
  const regenerate = useAction(async () => {
    await call('renewJoinCode', { batchId, replace: true });
    setAsking(false);
    toast('The batch has a new code');
  });
  function askToRegenerate() {
    renew.reset();
    regenerate.reset();
    setAsking(true);
  }

  return (
    <HeroCard>
      <Grid minWidth={280} gap="md" balanced>
        <Row gap="none">
          <Stack gap="none" grow>
            <Text variant="label" tone="secondary">
              Join code
            </Text>
            <Text
              testID="join-code"
              variant="display"
              tone={usable ? 'link' : 'secondary'}
              selectable
              style={styles.code}
            >
              {issued?.code ?? DASH}
            </Text>
            {issued && (
              <Text variant="small" tone={usable ? 'secondary' : 'bad'}>
                {usable ? 'Works until' : 'Expired on'} {formatDate(issued.expiresAt)}
              </Text>
            )}
          </Stack>
          {usable && (
            <>
              <IconButton
                icon="copy-outline"
                label="Copy code"
                onPress={() => copy(usable.code, 'Code copied')}
              />
              <IconButton
                icon="share-social-outline"
                label="Share code"
                onPress={() => share(invitation(name, usable))}
              />
            </>
          )}
        </Row>
        <Row style={styles.actions}>
          <Button
            compact
            grow
            variant={issued && !usable ? 'primary' : 'secondary'}
            label="Renew"
            busy={renew.busy}
            onPress={renew.run}
          />
          <Button compact grow variant="secondary" label="Regenerate" onPress={askToRegenerate} />
        </Row>
      </Grid>
      <Notice kind="error" message={renew.failure?.message} onDismiss={renew.reset} />
      <Dialog
        visible={asking}
        icon="key-outline"
        title="Make a new code?"
        message="The old code stops working at once. Students who have joined stay in the batch."
        confirmLabel="Regenerate"
        busy={regenerate.busy}
        error={regenerate.failure?.message}
        onConfirm={regenerate.run}
        onCancel={() => setAsking(false)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 }, actions: { flexGrow: 1 } });
