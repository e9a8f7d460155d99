import { ImageManipulator } from "expo-image-manipulator";
import { compressPhoto } from "./photoCompression";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { WEBP: "webp" },
}));

const BYTE_COUNTS = { "0.75.webp": 900, "0.55.webp": 700, "0.35.webp": 500, "0.15.webp": 300 };

function mockSourceImage(width, height) {
  const images = [];
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    async renderAsync() {
      const saveAsync = async ({ compress, format }) => ({ uri: `${compress}.${format}` });
      images.push({ width, height, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

function compressTo(maxBytes) {
  return compressPhoto("file:///picked.jpg", maxBytes, (uri) => BYTE_COUNTS[uri]);
}

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])("a %i by %i photo is scaled by its longer side", async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await compressTo(1000);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("a small photo is not enlarged", async () => {
  const { context } = mockSourceImage(800, 600);

  await compressTo(1000);

  expect(context.resize).not.toHaveBeenCalled();
});

test("the highest quality that fits maxBytes is used", async () => {
  mockSourceImage(4000, 3000);

  expect(await compressTo(700)).toBe("0.55.webp");
});

test("a photo that fits at no quality is rejected", async () => {
  mockSourceImage(4000, 3000);

  await expect(compressTo(299)).rejects.toThrow("maxBytes");
});

test("every native bitmap is released", async () => {
  const { context, images } = mockSourceImage(4000, 3000);

  await compressTo(1000);

  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});
