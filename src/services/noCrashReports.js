/** Crash reports in a build that has nowhere to send them. Settings then offers no switch. */
export const noCrashReports = { available: false, async setEnabled() {}, record() {} };
