export function createFakeDriverServices() {
  return { notifications: { requestPermission: jest.fn(async () => true) } };
}
