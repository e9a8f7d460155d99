import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// Small print on an ID card stays legible at this size.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITIES = [0.75, 0.55, 0.35, 0.15];

/** The manipulator applies the EXIF orientation on load, so the result is upright. */
async function renderScaledImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= MAX_SIDE_PIXELS) return image;
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    return await context.renderAsync().finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Resolves to the URI of a JPEG of at most `maxBytes`. `getByteCount` measures a saved file. */
export async function compressPhoto(uri, maxBytes, getByteCount) {
  const image = await renderScaledImage(uri);
  try {
    for (const quality of JPEG_QUALITIES) {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      if ((await getByteCount(jpeg.uri)) <= maxBytes) return jpeg.uri;
    }
    throw new Error(`The photo exceeds maxBytes (${maxBytes}) at the lowest JPEG quality`);
  } finally {
    image.release();
  }
}
