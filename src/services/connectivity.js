import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address on iOS. Configuring drops every subscription, so it
// is done once, before there can be any.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // `isConnected` is null while the phone does not know, and then a request is worth trying.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false)),
};
