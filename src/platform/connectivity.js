import NetInfo from "@react-native-community/netinfo";

export function createConnectivity() {
  // The default reachability probe polls a third-party host, and would report a LAN-only
  // deployment as offline. The app's own requests establish whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // `isConnected` is null while the network type is unknown; requests are attempted then.
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
