export type RandomInRange = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;

/** The Park–Miller generator, so that every run produces the same sequence. */
export function createRandom(seed: number): RandomInRange {
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
