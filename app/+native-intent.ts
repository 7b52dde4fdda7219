import { parseSearchInput } from '../src/domain/search/parseSearchInput';

/** Routes Android's `geo:` links: a position to the Destination sheet, anything else to Search. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^geo:/i.test(path)) return path;
  const input = parseSearchInput(path);
  if (input.kind !== 'location') {
    return `/search?q=${encodeURIComponent(input.kind === 'text' ? input.text : path)}`;
  }
  const { coordinate, name = '' } = input;
  return `/pin?lat=${coordinate.lat}&lon=${coordinate.lon}&name=${encodeURIComponent(name)}`;
}
