import NetInfo from '@react-native-community/netinfo';

// NetInfo would poll a third party to guess at reachability. The app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** @returns {() => void} Stops listening. */
  onChange: (listener) => NetInfo.addEventListener(() => listener()),
};
