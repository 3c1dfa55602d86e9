import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type FileLayout = 'grid' | 'list';

export const useFileLayout = create<{ layout: FileLayout }>()(
  persist((): { layout: FileLayout } => ({ layout: 'grid' }), {
    name: 'diwan.file-layout',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
