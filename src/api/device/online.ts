import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

// By default it would ask another host whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useOnline = create<boolean>(() => true);

NetInfo.addEventListener(({ isConnected }) => useOnline.setState(isConnected !== false, true));
