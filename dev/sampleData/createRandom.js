// Park-Miller generator: every product stays below 2^53, so all engines agree.
const MULTIPLIER = 48271;
const MODULUS = 2147483647;

/** @param {number} seed a non-negative integer */
export function createRandom(seed) {
  let state = (seed % (MODULUS - 1)) + 1;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function drawInteger(minimum, maximum) {
    return minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  }

  return {
    drawFraction,
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[drawInteger(0, items.length - 1)],
  };
}
