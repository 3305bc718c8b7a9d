// Runs the Expo CLI with no calls home, the same way in every shell.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
await import('expo/bin/cli');
