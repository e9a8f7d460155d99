import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// Small print on an ID card stays legible at this size.
const MAX_SIDE_PIXELS = 1600;
const WEBP_QUALITIES = [0.75, 0.55, 0.35, 0.15];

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

/**
 * Resolves to the URI of a WebP file of at most `maxBytes`. `getByteCount` measures a saved file.
 * WebP keeps transparency, which the manipulator's JPEG encoder turns black.
 */
export async function compressPhoto(uri, maxBytes, getByteCount) {
  const image = await renderScaledImage(uri);
  try {
    for (const quality of WEBP_QUALITIES) {
      const file = await image.saveAsync({ format: SaveFormat.WEBP, compress: quality });
      if ((await getByteCount(file.uri)) <= maxBytes) return file.uri;
    }
    throw new Error(`The photo exceeds maxBytes (${maxBytes}) at the lowest quality`);
  } finally {
    image.release();
  }
}
