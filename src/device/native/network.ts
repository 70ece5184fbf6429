import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export const nativeNetwork: Network = {
  watch(listener) {
    // The reachability probe calls a third party, and fails where that is blocked.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
  },
};
