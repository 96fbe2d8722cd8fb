import NetInfo from '@react-native-community/netinfo';

// Disables NetInfo's requests to an external host. `configure` removes all listeners, so it runs once.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A change is only a hint to try again. The app never takes it as a reason not to try. */
export function watchNetwork(onChange: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // NetInfo also reports on subscribing, and when only the signal strength has changed.
    const network = `${type} ${isConnected}`;
    if (last !== undefined && network !== last) onChange();
    last = network;
  });
}
