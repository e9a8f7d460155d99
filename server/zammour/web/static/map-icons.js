const ICON_SIZE = 20;
const PIXEL_RATIO = 3;

/** The disc colour and the SVG path of each landmark kind, in a box of ICON_SIZE. */
const ICONS = {
  pharmacy: { color: "#2E9E6B", path: "M8.4 5h3.2v3.4H15v3.2h-3.4V15H8.4v-3.4H5V8.4h3.4z" },
  hospital: { color: "#DB5A5A", path: "M6 5.5h2.3v3.4h3.4V5.5H14v9h-2.3V11H8.3v3.5H6z" },
  school: {
    color: "#A67C3D",
    path: "M10 5.2l6.2 3.2-6.2 3.2-6.2-3.2zM6.3 10.7l3.7 1.9 3.7-1.9V13L10 14.9 6.3 13z",
  },
  fuel: {
    color: "#4C86C6",
    path: "M5.5 5H12v4.5h2V7h1.2v6.5H13v-2.8h-1V15H5.5zM7 6.5V9h3.5V6.5z",
  },
  mosque: {
    color: "#2F969B",
    path: "M10.6 4.8a5.3 5.3 0 1 0 4.4 7.4 4.2 4.2 0 0 1-4.4-7.4z",
  },
  church: { color: "#8672BF", path: "M9 4.5h2v2.8h2.8v2H11v6.2H9V9.3H6.2v-2H9z" },
  landmark: {
    color: "#7C8799",
    path: "M10 4.7l1.5 3.4 3.7.4-2.8 2.5.8 3.6-3.2-1.9-3.2 1.9.8-3.6-2.8-2.5 3.7-.4z",
  },
};

function drawIcon({ color, path }) {
  const pixelSize = ICON_SIZE * PIXEL_RATIO;
  const center = ICON_SIZE / 2;
  const context = document.createElement("canvas").getContext("2d");
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.fillStyle = color;
  context.arc(center, center, center - 0.5, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = "#FFFFFF";
  context.fill(new Path2D(path), "evenodd");
  return context.getImageData(0, 0, pixelSize, pixelSize);
}

/** Draws each landmark icon when the style of `map` first uses it, so no sprite is downloaded. */
export function registerLandmarkIcons(map) {
  map.setMissingStyleImageResolver((kind) => {
    map.addImage(kind, drawIcon(ICONS[kind]), { pixelRatio: PIXEL_RATIO });
  });
}
