import { flag } from '@diwan/contract/fields';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useSearch } from './useSearch';

export interface RouteSearch {
  searching: boolean;
  q: string | undefined;
  onSearch: (typed: string) => void;
}

/** A tab's search. It lasts while the route says `search=1`, so a link to the tab ends it. */
export function useRouteSearch(): RouteSearch {
  const searching = flag.catch(false).parse(useLocalSearchParams().search);
  const [words, onSearch] = useSearch();
  useEffect(() => {
    if (!searching) onSearch('');
  }, [searching, onSearch]);
  return { searching, q: searching ? words : undefined, onSearch };
}
