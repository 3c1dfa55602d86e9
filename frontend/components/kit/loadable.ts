/** What the kit needs in order to show loading, failure, offline and the data itself. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  /** It is waiting for the connection to return. */
  offline: boolean;
  reload: () => Promise<unknown>;
}

export interface PagedList<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}
