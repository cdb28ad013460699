export function createFakeNotifier() {
  const notifier = {
    permission: 'granted',
    counts: [],
    /** The count in the notification that is showing. */
    showing: null,
    /** What the user says when asked for permission, and how often that has happened. */
    answer: 'granted',
    timesAsked: 0,
    notifyNewItems: async (count) => void notifier.counts.push((notifier.showing = count)),
    isShowing: async () => notifier.showing !== null,
    withdraw: async () => void (notifier.showing = null),
    permissionState: async () => notifier.permission,
    async requestPermission() {
      notifier.timesAsked++
      if (notifier.permission === 'unasked') notifier.permission = notifier.answer
      return notifier.permission
    },
    onOpen: () => () => {}
  }
  return notifier
}
