export function createFakeNotifier() {
  const notifier = {
    permission: 'granted',
    counts: [],
    notifyNewItems: async (count) => void notifier.counts.push(count),
    permissionState: async () => notifier.permission,
    requestPermission: async () => notifier.permission,
    onOpen: () => () => {}
  }
  return notifier
}
