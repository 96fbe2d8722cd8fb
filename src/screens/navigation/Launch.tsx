import { Failure } from '../../api/failure';
import { HouseholdContext } from '../../store/hooks';
import { CrashGuard } from './CrashGuard';
import { Halt } from './Halt';
import type { useLaunch } from './useLaunch';

/** Renders nothing behind the splash screen, and then the app or the reason that it cannot start. */
export function Launch({ openResult, reopenStorage, rootModule }: ReturnType<typeof useLaunch>) {
  if (openResult instanceof Failure) {
    const [title, label] =
      openResult.reason === 'other-tab'
        ? ['Open in another tab', 'Use it here']
        : ['Sumbeam cannot start', 'Try again'];
    const retryAction = { label, onPress: reopenStorage };
    return <Halt title={title} message={openResult.message} actions={[retryAction]} />;
  }
  if (rootModule.hasFailed) {
    return (
      <Halt
        title="Sumbeam cannot start"
        message="Part of the app did not download. Connect to the internet to get it."
        actions={[{ label: 'Try again', onPress: rootModule.retry }]}
      />
    );
  }
  if (!openResult || !rootModule.loadedModule) return null;

  const { Root } = rootModule.loadedModule;
  return (
    <HouseholdContext value={openResult}>
      <CrashGuard onReset={openResult.startAfresh}>
        <Root />
      </CrashGuard>
    </HouseholdContext>
  );
}
