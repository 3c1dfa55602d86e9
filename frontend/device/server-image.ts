/** Where to fetch something that needs the session's token, which never goes in an address. */
export interface ServerAddress {
  uri: string;
  headers: Record<string, string>;
}

export interface ServerImageProps {
  /** Keep it the same between renders. */
  address: ServerAddress;
  fit: 'cover' | 'contain';
  label?: string;
  onLoad?: () => void;
  onError?: () => void;
}
