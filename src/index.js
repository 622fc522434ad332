import { registerRootComponent } from 'expo';

import App from './App.js';
import { checkedApiUrl } from './services/apiUrl.js';
import { createBackend } from './services/backend.js';
import { createCrashReports } from './services/crashReports.js';
import { createPhoneServices } from './services/phoneServices.js';
import ScrubbingBoundary from './services/ScrubbingBoundary.js';

const services = {
  crashReports: createCrashReports(),
  backend: createBackend(checkedApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  ...createPhoneServices(),
};

registerRootComponent(function PhoneApp() {
  const app = <App services={services} />;
  return services.crashReports.available ? <ScrubbingBoundary>{app}</ScrubbingBoundary> : app;
});
