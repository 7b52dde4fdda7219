import type { Locality, Place } from '@pacenote/contract';

import { getNameKey } from './tokenize';

/** The address of a settlement names its town, as in "Suburb in Utrecht". */
const PARENT_TOWN = / (?:in|near) (.+)$/;

/**
 * Gives each of `settlements`, which are in descending importance, a name that no other has. The
 * first "Centrum" keeps its name, and the next ones are "Centrum, Zeist" and "Centrum, Zeist 2".
 */
export function createLocalities(settlements: Place[]): Locality[] {
  const usedKeys = new Set<string>();
  return settlements.flatMap(({ name: ownName, address, lat, lon }) => {
    if (getNameKey(ownName) === '') return [];
    const townName = PARENT_TOWN.exec(address)?.[1];
    const qualifiedName = townName ? `${ownName}, ${townName}` : ownName;
    let name = usedKeys.has(getNameKey(ownName)) ? qualifiedName : ownName;
    for (let ordinal = 2; usedKeys.has(getNameKey(name)); ordinal++) {
      name = `${qualifiedName} ${ordinal}`;
    }
    usedKeys.add(getNameKey(name));
    // Three decimals resolve about 100 m, and compress better than six.
    return { name, lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
  });
}
