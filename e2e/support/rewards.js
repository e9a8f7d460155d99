import decodeQrCode from "jsqr";
import { PNG } from "pngjs";
import { waitUntilTappable } from "./controls.js";

export const RESERVATION_LIFETIME_SECONDS = 14 * 24 * 60 * 60;

/** Resolves to the seeded gift `name` that two stores offer. Tests create one-store gifts. */
export async function findSeededGift(client, name) {
  const { items } = await client.get("/gifts");
  return items.find((gift) => gift.name.en === name && gift.pickupStores.length === 2);
}

export function reserveGift(member, gift, store = gift.pickupStores[0]) {
  return member.post(`/gifts/${gift.id}/reserve`, { storeId: store.id });
}

export function findGiftCard(page, gift) {
  return page.getByTestId(`gift-${gift.id}`);
}

/** Decodes the QR code from a screenshot of the whole screen, as a camera would see it. */
export async function readQrCode(page, t) {
  await waitUntilTappable(page.getByRole("img", { name: t("rewards:reservation.qrCode") }));
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return decodeQrCode(Uint8ClampedArray.from(data), width, height)?.data;
}
