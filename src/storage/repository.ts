import { z } from 'zod';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { Project } from '@/types/project';
import type { Settings } from '@/types/settings';
import type { Signature } from '@/types/signature';
import { projectSchema, settingsSchema, signatureSchema } from './schemas';

/** Increase it only together with a tested migration from every earlier version. */
const FORMAT_VERSION = 1;

const PROJECT_KEY_PREFIX = 'project:';
const SIGNATURE_KEY_PREFIX = 'signature:';
const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  defaultPageSize: null,
  defaultPresetId: null,
};

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export interface StoredRecords {
  projects: Project[];
  signatures: Signature[];
  settings: Settings;
  /** Records that are damaged or from a newer release. They stay in the store. */
  unreadableKeys: string[];
}

export interface Repository {
  loadRecords(): Promise<StoredRecords>;
  saveProject(project: Project): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  saveSignature(signature: Signature): Promise<void>;
  deleteSignature(signatureId: string): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  deleteAllRecords(): Promise<void>;
}

export function createRepository(store: KeyValueStore): Repository {
  async function readRecord(key: string): Promise<unknown> {
    const json = await store.getItem(key);
    return envelopeSchema.parse(JSON.parse(json ?? '')).data;
  }

  function writeRecord(key: string, data: unknown): Promise<void> {
    return store.setItem(
      key,
      JSON.stringify({ version: FORMAT_VERSION, data }),
    );
  }

  async function loadRecords(): Promise<StoredRecords> {
    const records: StoredRecords = {
      projects: [],
      signatures: [],
      settings: DEFAULT_SETTINGS,
      unreadableKeys: [],
    };
    for (const key of await store.getAllKeys()) {
      try {
        if (key.startsWith(PROJECT_KEY_PREFIX)) {
          records.projects.push(projectSchema.parse(await readRecord(key)));
        } else if (key.startsWith(SIGNATURE_KEY_PREFIX)) {
          records.signatures.push(signatureSchema.parse(await readRecord(key)));
        } else if (key === SETTINGS_KEY) {
          records.settings = settingsSchema.parse(await readRecord(key));
        }
      } catch {
        records.unreadableKeys.push(key);
      }
    }
    return records;
  }

  return {
    loadRecords,
    saveProject: project =>
      writeRecord(PROJECT_KEY_PREFIX + project.id, project),
    deleteProject: projectId =>
      store.removeItem(PROJECT_KEY_PREFIX + projectId),
    saveSignature: signature =>
      writeRecord(SIGNATURE_KEY_PREFIX + signature.id, signature),
    deleteSignature: signatureId =>
      store.removeItem(SIGNATURE_KEY_PREFIX + signatureId),
    saveSettings: settings => writeRecord(SETTINGS_KEY, settings),
    async deleteAllRecords() {
      for (const key of await store.getAllKeys()) {
        await store.removeItem(key);
      }
    },
  };
}
