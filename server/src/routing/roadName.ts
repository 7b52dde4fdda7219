const TRAILING_PARENTHESES = / \(.*\)$/;

/** Returns the one of a road's `names` to show and speak. A bare road number comes last. */
export function selectRoadName(names: string[] = []): string | undefined {
  const name = names.find((candidate) => /\D/.test(candidate));
  return name?.replace(TRAILING_PARENTHESES, '') ?? (names[0] && `route ${names[0]}`);
}
