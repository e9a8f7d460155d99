export function createFakePhotos() {
  let photoCount = 0;
  return {
    requestCameraPermission: jest.fn(async () => true),
    pickPhoto: jest.fn(async () => "file:///cache/picked.jpg"),
    recoverPickedPhoto: jest.fn(async () => null),
    storePhoto: jest.fn(async () => `photo-${++photoCount}.jpg`),
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    createFormPart: jest.fn((fileName) => fileName),
    deletePhoto: jest.fn(),
    deleteAllPhotos: jest.fn(),
  };
}
