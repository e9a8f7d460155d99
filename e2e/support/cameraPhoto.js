// A JPEG APP1 segment whose only EXIF tag is Orientation = 6: rotate 90° clockwise to display.
const EXIF_SEGMENT = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);
const START_MARKER_LENGTH = 2;

function drawSensorImage() {
  const canvas = Object.assign(document.createElement("canvas"), { width: 4000, height: 3000 });
  const context = canvas.getContext("2d");
  const noise = context.createImageData(canvas.width, canvas.height);
  const pixels = new Uint32Array(noise.data.buffer);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = 0xff000000 | (Math.random() * 0xffffff);
  }
  context.putImageData(noise, 0, 0);
  context.fillStyle = "red";
  context.fillRect(0, 0, 400, canvas.height);
  return canvas.toDataURL("image/jpeg", 0.7).split(",")[1];
}

/**
 * Resolves to a 12-megapixel portrait photo as a camera writes it: landscape pixels and an EXIF
 * rotation. Upright, it has a red band along the top.
 */
export async function createPortraitPhoto(page) {
  const jpeg = Buffer.from(await page.evaluate(drawSensorImage), "base64");
  return Buffer.concat([
    jpeg.subarray(0, START_MARKER_LENGTH),
    EXIF_SEGMENT,
    jpeg.subarray(START_MARKER_LENGTH),
  ]);
}

export function inspectPhoto(page, jpeg) {
  return page.evaluate(
    async (url) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext("2d");
      context.drawImage(image, 0, 0);
      const [red, green] = context.getImageData(width / 2, 10, 1, 1).data;
      return { width, height, isTopRed: red > 240 && green < 15 };
    },
    `data:image/jpeg;base64,${jpeg.toString("base64")}`,
  );
}
