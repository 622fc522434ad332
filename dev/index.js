import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../src/App.js';
import { createBackend } from '../src/services/backend.js';
import { noCrashReports } from '../src/services/noCrashReports.js';

// Required, not imported: each side's modules throw when they are evaluated on the other.
const { platformServices } =
  Platform.OS === 'web' ? require('./browser/services.js') : require('./phone/services.js');

const services = {
  ...platformServices,
  backend: createBackend(process.env.EXPO_PUBLIC_API_URL ?? '/api'),
  // Settings shows its switch, and every report goes to the console.
  crashReports: { ...noCrashReports, available: true, record: (error) => console.error(error) },
};

registerRootComponent(function DevApp() {
  return <App services={services} />;
});
