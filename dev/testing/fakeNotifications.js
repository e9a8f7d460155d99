export function createFakeNotifications() {
  const visibleNotifications = new Map();
  let isHornPlaying = false;
  return {
    requestPermission: jest.fn(async () => true),
    getPushToken: jest.fn(async () => null),
    showNotification: jest.fn(async (content) => visibleNotifications.set(content.id, content)),
    dismissNotification: async (id) => visibleNotifications.delete(id),
    dismissAllNotifications: async () => visibleNotifications.clear(),
    listVisibleNotifications: () => [...visibleNotifications.values()],
    subscribeToTaps: jest.fn(),
    async startHorn() {
      isHornPlaying = true;
      return () => (isHornPlaying = false);
    },
    isHornPlaying: () => isHornPlaying,
  };
}
