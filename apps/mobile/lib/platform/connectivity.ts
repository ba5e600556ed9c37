import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo probes an outside host. Our own requests already tell whether the server can be reached.
configure({ reachabilityShouldRun: () => false });

export const onConnectivityChange = (listener: () => void) => addEventListener(listener);
