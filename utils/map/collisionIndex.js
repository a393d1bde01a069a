import { doBoxesOverlap } from './box';

const CELL_SIZE = 48;
const KEY_STRIDE = 4096;

function getCellKeys(box) {
  const keys = [];
  for (let row = Math.floor(box.top / CELL_SIZE); row * CELL_SIZE <= box.bottom; row += 1) {
    const firstColumn = Math.floor(box.left / CELL_SIZE);
    for (let column = firstColumn; column * CELL_SIZE <= box.right; column += 1) {
      keys.push(row * KEY_STRIDE + column);
    }
  }
  return keys;
}

/** A spatial hash of screen boxes. */
export function createCollisionIndex() {
  const cells = new Map();
  return {
    addBox(box) {
      for (const key of getCellKeys(box)) {
        if (cells.has(key)) cells.get(key).push(box);
        else cells.set(key, [box]);
      }
    },
    hasCollision(box) {
      return getCellKeys(box).some((key) =>
        cells.get(key)?.some((other) => doBoxesOverlap(box, other)),
      );
    },
  };
}
