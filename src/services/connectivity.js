import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address on iOS. Configuring drops every subscription, so it
// is done once, before there can be any.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Tells the present state, then each change. NetInfo itself repeats a state several times. */
  subscribe(listener) {
    let wasOffline;
    return NetInfo.addEventListener(({ isConnected }) => {
      // It is null while the phone does not know, and then a request is worth trying.
      const isOffline = isConnected === false;
      if (isOffline === wasOffline) return;
      wasOffline = isOffline;
      listener(isOffline);
    });
  },
};
