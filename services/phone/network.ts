import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../network';

export function createPhoneNetwork(): Network {
  // Left alone, netinfo calls a Google address to learn whether the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return { online: { get: online.getState, subscribe: online.subscribe } };
}
