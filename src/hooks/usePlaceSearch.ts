import { useEffect, useState } from 'react';

import { useApp } from '../contexts/AppContext';
import { PlaceSearch } from '../services/search/placeSearch';

/** A search with the lifetime of the calling component. */
export function usePlaceSearch(initialQuery: string): PlaceSearch {
  const { apiClient, localityService, stores } = useApp();
  const [placeSearch] = useState(() => new PlaceSearch({ apiClient, localityService, stores }));

  useEffect(() => {
    void placeSearch.openSearch(initialQuery);
    return () => placeSearch.closeSearch();
  }, [initialQuery, placeSearch]);

  return placeSearch;
}
