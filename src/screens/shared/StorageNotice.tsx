import { messageFor } from '../../api/failure';
import { Notice } from '../../components/Notice';
import { useDevice, useHousehold } from '../../store/hooks';
import { storageTroubleChanged } from '../../store/slices/device';

export function StorageNotice() {
  const { store } = useHousehold();
  const trouble = useDevice((state) => state.storageTrouble);
  return (
    <Notice
      kind="error"
      message={trouble && messageFor(trouble)}
      onDismiss={() => store.dispatch(storageTroubleChanged(null))}
    />
  );
}
