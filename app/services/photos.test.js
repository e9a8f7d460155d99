import { File, Paths } from "expo-file-system";
import { compressPhoto } from "./photoCompression";
import { createFormPart, deleteAllPhotos, deletePhoto, getPhotoUri, storePhoto } from "./photos";

jest.mock("./photoCompression", () => ({ compressPhoto: jest.fn() }));

function createCachedFile(directoryName, content) {
  const file = new File(Paths.cache, directoryName, "photo.jpg");
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function storeCompressedPhoto() {
  compressPhoto.mockResolvedValue(createCachedFile("ImageManipulator", "compressed").uri);
  return storePhoto("file:///picked.jpg", 1000);
}

afterEach(deleteAllPhotos);

test("storePhoto keeps the compressed file in the document directory", async () => {
  const uri = getPhotoUri(await storeCompressedPhoto());

  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe("compressed");
});

test("storePhoto lets the compression measure a file on disk", async () => {
  await storeCompressedPhoto();
  const [, , getByteCount] = compressPhoto.mock.lastCall;

  expect(getByteCount(createCachedFile("ImageManipulator", "12345").uri)).toBe(5);
});

test("createFormPart describes the file as React Native's FormData expects", async () => {
  const name = await storeCompressedPhoto();

  expect(createFormPart(name)).toEqual({ uri: getPhotoUri(name), name, type: "image/webp" });
});

test("deletePhoto removes the file", async () => {
  const fileName = await storeCompressedPhoto();

  deletePhoto(fileName);

  expect(new File(getPhotoUri(fileName)).exists).toBe(false);
});

test("deletePhoto ignores a missing file", () => {
  expect(() => deletePhoto("missing.jpg")).not.toThrow();
});

test("deleteAllPhotos removes stored, picked and intermediate files", async () => {
  const files = [
    new File(getPhotoUri(await storeCompressedPhoto())),
    createCachedFile("ImagePicker", "original"),
    createCachedFile("ImageManipulator", "oversized"),
  ];

  deleteAllPhotos();

  expect(files.map((file) => file.exists)).toEqual([false, false, false]);
});
