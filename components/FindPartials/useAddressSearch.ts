import {useMemo, useState} from 'react';
import type {Scene} from '../../domain/scene/buildScene';
import {createAddressSearch} from '../../domain/search/searchAddresses';
import type {Coordinates} from '../../models/coordinates';

/**
 * `outcome` is null without a scene or a position. Results are ranked from the
 * position at the last keystroke, so that a GPS fix never moves a row under the thumb.
 */
export const useAddressSearch = (
  scene: Scene | null,
  position: Coordinates | null,
) => {
  const [{query, origin}, setSearch] = useState({query: '', origin: position});
  if (position && !origin) {
    setSearch({query, origin: position});
  }
  const searchAddresses = useMemo(
    () => scene && createAddressSearch(scene),
    [scene],
  );
  const outcome = useMemo(
    () => origin && searchAddresses && searchAddresses(query, origin),
    [searchAddresses, query, origin],
  );
  const setQuery = (text: string) => setSearch({query: text, origin: position});

  return {query, setQuery, outcome};
};
