import { useState } from 'react';

import { exportPrintout, exportsBy, print } from '../../../api/print';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import type { Printout } from '../../../domain/printing/printout';
import { useAction } from '../../shared/useAction';

export const exportLook = (
  {
    share: { label: 'Share', icon: 'share-social-outline' },
    download: { label: 'Download', icon: 'download-outline' },
  } as const
)[exportsBy];

interface Props {
  /** Completes the buttons' spoken names: "Print login cards". */
  what: string;
  make(): Printout | Promise<Printout>;
  disabled?: boolean;
  onSent?(): void;
}

export function PrintButtons({ what, make, disabled, onSent }: Props) {
  const [way, setWay] = useState<'print' | 'export'>();
  const { run, busy, failure } = useAction(async (chosen: typeof way) => {
    setWay(chosen);
    const printout = await make();
    if (chosen === 'export') await exportPrintout(printout);
    else if (!(await print(printout))) return;
    onSent?.();
  });

  return (
    <Stack gap="sm">
      <Notice kind="error" message={failure?.message} />
      <Row>
        <Button
          label="Print"
          spokenLabel={`Print ${what}`}
          icon="print-outline"
          grow
          busy={busy && way === 'print'}
          disabled={disabled}
          onPress={() => run('print')}
        />
        <Button
          {...exportLook}
          spokenLabel={`${exportLook.label} ${what}`}
          variant="secondary"
          grow
          busy={busy && way === 'export'}
          disabled={disabled}
          onPress={() => run('export')}
        />
      </Row>
    </Stack>
  );
}
