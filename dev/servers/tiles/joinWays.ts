/** Joins ways (lists of node ids) that share an end node into lines, reversing them as needed. */
export function joinWays(ways: number[][]): number[][] {
  const waysByEndNode = new Map<number, number[][]>();
  for (const way of ways) {
    for (const nodeId of [way[0], way[way.length - 1]]) {
      waysByEndNode.set(nodeId, [...(waysByEndNode.get(nodeId) ?? []), way]);
    }
  }

  const remaining = new Set(ways);
  const extendLine = (line: number[]): number[] => {
    for (let endId = line[line.length - 1]; endId !== line[0]; endId = line[line.length - 1]) {
      const next = waysByEndNode.get(endId)?.find((way) => remaining.has(way));
      if (!next) break;
      remaining.delete(next);
      line.push(...(next[0] === endId ? next : [...next].reverse()).slice(1));
    }
    return line;
  };

  const lines: number[][] = [];
  for (const way of remaining) {
    remaining.delete(way);
    lines.push(extendLine(extendLine([...way].reverse()).reverse()));
  }
  return lines;
}
