/** Has an error that nothing caught written down before React Native ends the app for it. */
export function logCrashesTo(log: (error: unknown) => Promise<void>): void {
  const crash = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => void log(error).then(() => crash(error, isFatal)))
}
