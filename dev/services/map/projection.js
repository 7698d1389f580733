const DEFAULT_CENTER = { lat: 53.5438, lng: 9.9912 };
/** The world's width in pixels at zoom level 17. */
const MAX_SCALE = 256 * 2 ** 17;
/** Leaves room for a pin with a label. */
const FIT_PADDING = 44;

/** Web Mercator, with the whole world in the unit square. */
function projectToWorld({ lat, lng }) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng + 180) / 360, y: (1 - mercatorY / Math.PI) / 2 };
}

function getRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, length: max - min };
}

/** Returns the view of `width` by `height` pixels that shows every point. */
export function fitViewport(points, { width, height }) {
  const worldPoints = (points.length > 0 ? points : [DEFAULT_CENTER]).map(projectToWorld);
  const xRange = getRange(worldPoints.map(({ x }) => x));
  const yRange = getRange(worldPoints.map(({ y }) => y));
  const scale = Math.min(
    MAX_SCALE,
    Math.max(width - 2 * FIT_PADDING, 1) / xRange.length,
    Math.max(height - 2 * FIT_PADDING, 1) / yRange.length,
  );
  const left = xRange.middle * scale - width / 2;
  const top = yRange.middle * scale - height / 2;
  return { left, top, width, height, scale };
}

export function projectToPixel(point, { left, top, scale }) {
  const { x, y } = projectToWorld(point);
  return { x: x * scale - left, y: y * scale - top };
}

export function projectToCoordinates({ x, y }, { left, top, scale }) {
  const mercatorY = Math.PI * (1 - (2 * (y + top)) / scale);
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: ((x + left) / scale) * 360 - 180,
  };
}
