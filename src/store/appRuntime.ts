import type { StoreApi } from 'zustand/vanilla';
import { createEngineContext, type EngineContext } from '@/engine/context';
import type { EngineServices, Services } from '@/services';
import { removeOrphans, removeUnreferencedPaths } from '@/storage/orphans';
import { createRepository } from '@/storage/repository';
import { createImportStore, type ImportState } from './importStore';
import { createPasswordStore, type PasswordState } from './passwordStore';
import { createProjectStore, type ProjectState } from './projectStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSignatureStore, type SignatureState } from './signatureStore';

/** The engine and stores of one app launch. */
export interface AppRuntime {
  engine: EngineContext;
  projectStore: StoreApi<ProjectState>;
  signatureStore: StoreApi<SignatureState>;
  settingsStore: StoreApi<SettingsState>;
  passwordStore: StoreApi<PasswordState>;
  importStore: StoreApi<ImportState>;
  unreadableRecordCount: number;
  /** Removes every record and file. The caller then loads a new runtime. */
  deleteAllData(): Promise<void>;
}

export async function loadAppRuntime(
  services: EngineServices & Pick<Services, 'keyValueStore'>,
): Promise<AppRuntime> {
  const { fileSystem } = services;
  const repository = createRepository(services.keyValueStore);
  const records = await repository.loadRecords();
  // Caches hold decrypted pages and the pickers' copies from the previous launch.
  await fileSystem.clearCaches();
  await removeOrphans(fileSystem, records);

  function releasePaths(paths: string[]): Promise<void> {
    const owners = {
      projects: projectStore.getState().projects,
      signatures: signatureStore.getState().signatures,
      unreadableKeys: records.unreadableKeys,
    };
    return removeUnreferencedPaths(fileSystem, owners, paths);
  }

  const engine = createEngineContext(services);
  const projectStore = createProjectStore(
    records.projects,
    repository,
    releasePaths,
  );
  const signatureStore = createSignatureStore(
    records.signatures,
    repository,
    releasePaths,
  );
  const settingsStore = createSettingsStore(records.settings, repository);
  const passwordStore = createPasswordStore(engine);

  return {
    engine,
    projectStore,
    signatureStore,
    settingsStore,
    passwordStore,
    importStore: createImportStore({
      engine,
      projectStore,
      settingsStore,
      passwordStore,
    }),
    unreadableRecordCount: records.unreadableKeys.length,
    async deleteAllData() {
      await repository.deleteAllRecords();
      await fileSystem.removePath(fileSystem.dataDirectory);
      await fileSystem.clearCaches();
    },
  };
}
