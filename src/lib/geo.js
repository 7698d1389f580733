const EARTH_RADIUS_M = 6_371_000;
/** About 1 m. */
const COORDINATE_DIGIT_COUNT = 5;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{ lat, lng }` by the haversine formula. */
export function computeDistanceM(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatCoordinates({ lat, lng }) {
  return [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', ');
}
