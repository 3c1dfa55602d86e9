import type { StoredFile } from '@diwan/contract/files';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { pathOf, rememberFile } from '@/data/files';
import { addressOf } from '@/data/transfers';
import type { ServerAddress } from '@/device/server-image';

export function useOpenFile(): (file: StoredFile) => void {
  const client = useQueryClient();
  return (file) => {
    rememberFile(client, file);
    router.push(`/files/${file.id}`);
  };
}

export const useAddress = (path: string): ServerAddress => useMemo(() => addressOf(path), [path]);

export const useThumbnail = ({ id }: StoredFile): ServerAddress =>
  useAddress(pathOf(id, 'thumbnail'));
