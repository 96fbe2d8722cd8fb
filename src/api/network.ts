import NetInfo from '@react-native-community/netinfo';

/** A change is only a hint to try again. The app never takes it as a reason not to try. */
export function watchNetwork(onChange: () => void): () => void {
  // Left on, NetInfo pings an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // NetInfo also reports on subscribing, and when only the signal strength has changed.
    const network = `${type} ${isConnected}`;
    if (last !== undefined && network !== last) onChange();
    last = network;
  });
}
