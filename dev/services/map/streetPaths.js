const BLOCK_WIDTH = 78;
const BLOCK_HEIGHT = 56;
/** Rows below the center, so that a single pin does not stand in the water. */
const RIVER_ROW_OFFSET = 2;
export const GRID_ROTATION_DEGREES = 9;

/** A repeatable pseudo-random number in [0, 1), so that streets stay put when the map moves. */
function hashCell(column, row) {
  const value = Math.sin(column * 12.9898 + row * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

function listIndexes(center, radius, step) {
  const firstIndex = Math.floor((center - radius) / step) - 1;
  return Array.from({ length: Math.ceil((2 * radius) / step) + 3 }, (_, i) => firstIndex + i);
}

function formatRectangle(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Returns SVG paths of an invented city, relative to the viewport's center and not yet rotated. */
export function buildStreetPaths({ left, top, width, height }) {
  const angle = (GRID_ROTATION_DEGREES * Math.PI) / 180;
  const [worldX, worldY] = [left + width / 2, top + height / 2];
  const centerX = worldX * Math.cos(angle) + worldY * Math.sin(angle);
  const centerY = worldY * Math.cos(angle) - worldX * Math.sin(angle);
  const radius = Math.hypot(width, height) / 2;
  const getX = (column) => Math.round((column + hashCell(column, 0) * 0.4) * BLOCK_WIDTH - centerX);
  const getY = (row) => Math.round((row + hashCell(0, row) * 0.4) * BLOCK_HEIGHT - centerY);
  const riverRow = Math.floor(centerY / BLOCK_HEIGHT) + RIVER_ROW_OFFSET;
  const paths = { parks: '', buildings: '', water: '', streets: '', avenues: '' };

  for (const row of listIndexes(centerY, radius, BLOCK_HEIGHT)) {
    for (const column of listIndexes(centerX, radius, BLOCK_WIDTH)) {
      const [x, y] = [getX(column), getY(row)];
      const [blockWidth, blockHeight] = [getX(column + 1) - x, getY(row + 1) - y];
      const noise = hashCell(column, row);
      const isRiver = row === riverRow;

      if (isRiver) {
        paths.water += formatRectangle(x, y + 8, blockWidth, blockHeight - 16);
      } else if (noise < 0.13) {
        paths.parks += formatRectangle(x, y, blockWidth, blockHeight);
      } else {
        const splitX = Math.round(blockWidth * (0.35 + noise * 0.3));
        paths.buildings += formatRectangle(x + 9, y + 9, splitX - 11, blockHeight - 18);
        paths.buildings += formatRectangle(
          x + splitX + 2,
          y + 9,
          blockWidth - splitX - 11,
          (blockHeight - 18) * Math.max(noise, 0.5),
        );
      }

      paths[row % 4 === 0 ? 'avenues' : 'streets'] += `M${x} ${y}h${blockWidth}`;
      if (column % 3 === 0) paths.avenues += `M${x} ${y}v${blockHeight}`;
      else if (!isRiver && noise < 0.82) paths.streets += `M${x} ${y}v${blockHeight}`;
    }
  }
  return paths;
}
