import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would probe an address of Google's. Our own calls decide.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the network changes or the app returns to the front. */
export function watchNetwork(onChange: () => void): () => void {
  const stopNetwork = NetInfo.addEventListener(onChange);
  const front = AppState.addEventListener('change', state => {
    if (state === 'active') onChange();
  });
  return () => {
    stopNetwork();
    front.remove();
  };
}
