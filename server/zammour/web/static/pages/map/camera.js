import { LngLatBounds } from "../../vendor/maplibre/maplibre-gl.mjs";

const FRAME_OPTIONS = {
  // Leaves room for the markers' labels.
  padding: { top: 60, right: 64, bottom: 60, left: 64 },
  maxZoom: 15,
  linear: true,
};

/** Keeps coordinates in view until the user moves `map`. Then `recenterButton` appears. */
export function createFollowingCamera(map, recenterButton) {
  let bounds = new LngLatBounds();
  let isFollowing = true;

  function moveCamera(cameraOptions) {
    if (!isFollowing || bounds.isEmpty() || map.getContainer().clientHeight === 0) return;
    map.fitBounds(bounds, { ...FRAME_OPTIONS, ...cameraOptions });
  }

  function setFollowing(shouldFollow) {
    isFollowing = shouldFollow;
    recenterButton.hidden = shouldFollow;
    moveCamera();
  }

  map.on("resize", () => moveCamera({ animate: false }));
  map.on("movestart", ({ originalEvent }) => originalEvent && setFollowing(false));
  recenterButton.addEventListener("click", () => setFollowing(true));

  return {
    setFollowing,

    /** Frames `coordinates`, of which any may be null. The first frame is not animated. */
    setFocus(coordinates) {
      const animate = !bounds.isEmpty();
      bounds = new LngLatBounds();
      coordinates.filter(Boolean).forEach((coordinate) => bounds.extend(coordinate));
      moveCamera({ animate });
    },
  };
}
