import { useEffect, useState } from 'react';

import { useApp } from '../contexts/AppContext';
import { PlaceSearch } from '../services/search/placeSearch';

/** A search that lasts as long as the calling component. */
export function usePlaceSearch(): PlaceSearch {
  const { apiClient } = useApp();
  const [placeSearch] = useState(() => new PlaceSearch({ apiClient }));

  useEffect(() => () => placeSearch.cancelSearch(), [placeSearch]);

  return placeSearch;
}
