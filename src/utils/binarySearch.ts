/** The last index of `ascendingValues` whose value is at most `limit`, or -1 when there is none. */
export function findLastIndexAtMost(ascendingValues: number[], limit: number): number {
  let lowIndex = -1;
  let highIndex = ascendingValues.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (ascendingValues[middleIndex] <= limit) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
