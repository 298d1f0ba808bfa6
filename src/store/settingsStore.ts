import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Repository } from '@/storage/repository';
import type { Settings } from '@/types/settings';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(
  initialSettings: Settings,
  repository: Repository,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      await repository.saveSettings(settings);
    },
  }));
}
