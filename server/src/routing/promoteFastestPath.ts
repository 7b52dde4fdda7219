const MIN_SAVING_S = 60;
const MIN_SAVING_SHARE = 0.1;

/**
 * Valhalla ranks by a cost that also penalizes turns and small streets. The fastest path moves
 * to the front when it saves at least `MIN_SAVING_S` and `MIN_SAVING_SHARE` of the first's time.
 */
export function promoteFastestPath<Path extends { summary: { time: number } }>(
  paths: Path[],
): Path[] {
  const [fastest] = [...paths].sort((first, second) => first.summary.time - second.summary.time);
  const firstTimeS = paths[0].summary.time;
  const savingS = firstTimeS - fastest.summary.time;
  if (savingS < Math.max(MIN_SAVING_S, MIN_SAVING_SHARE * firstTimeS)) return paths;
  return [fastest, ...paths.filter((path) => path !== fastest)];
}
