import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import CrashBoundary from './components/CrashBoundary.js';
import { AppContext } from './hooks/AppContext.js';
import Navigator from './Navigator.js';
import { createAppStore } from './store/createAppStore.js';
import { createToasts } from './store/toasts.js';

/** The whole app, given the `services` of docs/architecture.md by an entry point. */
export default function App({ services }) {
  const [app] = useState(() => {
    const store = createAppStore(services);
    return { services, store, toasts: createToasts(store) };
  });

  useEffect(() => {
    app.store.start();
    return () => {
      app.toasts.hide();
      app.store.stop();
    };
  }, [app]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <AppContext value={app}>
        <CrashBoundary onError={app.store.report}>
          {(hasCrashed) => <Navigator startsAtHome={hasCrashed} />}
        </CrashBoundary>
      </AppContext>
    </SafeAreaProvider>
  );
}
