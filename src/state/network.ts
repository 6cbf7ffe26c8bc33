import NetInfo from '@react-native-community/netinfo';

/** Tells whether the device has a network, now and at each change. Returns the way to stop. */
export function watchNetwork(setOnline: (online: boolean) => void): () => void {
  // Left alone, NetInfo polls a third party's address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));
}
