import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '../network.service';

/** An unknown state (null) counts as online, so that a request is attempted. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNativeNetwork(): Network {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribeToStatus: listener => NetInfo.addEventListener(state => listener(isConnected(state))),
  };
}
