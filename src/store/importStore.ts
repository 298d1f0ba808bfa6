import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineContext } from '@/engine/context';
import {
  importFile,
  type ImportedFile,
  type ImportWarning,
} from '@/engine/import/importFile';
import { createProject } from '@/engine/project/createProject';
import { MAX_PAGE_COUNT } from '@/engine/project/pages';
import type { PickedFile } from '@/services/pickers';
import { classifyWriteError } from '@/storage/freeSpace';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { getErrorCode, type ErrorCode } from '@/utils/errors';
import type { PasswordState } from './passwordStore';
import type { ProjectState } from './projectStore';
import type { SettingsState } from './settingsStore';

export interface ImportRequest {
  /** If no project has this id, it is created with the first imported page. */
  projectId: string;
  /** Names the project if it is created. */
  projectName: string;
  files: PickedFile[];
  sourceType: SourcePage['sourceType'];
}

export interface ImportIssue {
  fileName: string;
  code: ErrorCode | ImportWarning | 'unexpected';
}

export interface ImportState {
  progress: { completedCount: number; totalCount: number } | null;
  isCancelled: boolean;
  issues: ImportIssue[];
  /** Saves after each file and resolves to the added pages. Failures go to `issues`. */
  importFiles(request: ImportRequest): Promise<SourcePage[]>;
  /** Stops after the current file and keeps the finished pages. */
  cancelImport(): void;
  clearIssues(): void;
}

interface Dependencies {
  engine: EngineContext;
  projectStore: StoreApi<ProjectState>;
  settingsStore: StoreApi<SettingsState>;
  passwordStore: StoreApi<PasswordState>;
}

/** After these, no later file can be imported either. */
function isFatalIssue({ code }: ImportIssue): boolean {
  return code === 'too-many-pages' || code === 'storage-full';
}

export function createImportStore({
  engine,
  projectStore,
  settingsStore,
  passwordStore,
}: Dependencies): StoreApi<ImportState> {
  function findProject(projectId: string): Project | undefined {
    return projectStore.getState().projects.find(({ id }) => id === projectId);
  }

  async function appendPages(
    { projectId, projectName }: ImportRequest,
    { pages, pdfSources }: ImportedFile,
  ): Promise<void> {
    const { addProject, updateProject } = projectStore.getState();
    if (findProject(projectId)) {
      await updateProject(projectId, project => ({
        pages: [...project.pages, ...pages],
        pdfSources: [...project.pdfSources, ...pdfSources],
      }));
    } else {
      const presetId = settingsStore.getState().settings.defaultPresetId;
      await addProject(
        createProject({
          id: projectId,
          name: projectName,
          presetId,
          pages,
          pdfSources,
        }),
      );
    }
  }

  return createStore<ImportState>((set, get) => {
    function reportIssue(file: PickedFile, code: ImportIssue['code']): void {
      set({ issues: [...get().issues, { fileName: file.name, code }] });
    }

    async function addFile(
      request: ImportRequest,
      file: PickedFile,
    ): Promise<SourcePage[]> {
      const pageCount = findProject(request.projectId)?.pages.length ?? 0;
      const imported = await importFile(
        engine,
        file,
        request.sourceType,
        isRetry => passwordStore.getState().requestPassword(file.name, isRetry),
      );
      const pages = imported.pages.slice(0, MAX_PAGE_COUNT - pageCount);
      if (pages.length > 0) {
        await appendPages(request, { ...imported, pages });
        imported.warnings.forEach(warning => reportIssue(file, warning));
      }
      if (pages.length < imported.pages.length) {
        reportIssue(file, 'too-many-pages');
      }
      return pages;
    }

    return {
      progress: null,
      isCancelled: false,
      issues: [],

      async importFiles(request) {
        const addedPages: SourcePage[] = [];
        set({ isCancelled: false, issues: [] });
        for (const [index, file] of request.files.entries()) {
          if (get().isCancelled || get().issues.some(isFatalIssue)) {
            break;
          }
          set({
            progress: {
              completedCount: index,
              totalCount: request.files.length,
            },
          });
          try {
            addedPages.push(...(await addFile(request, file)));
          } catch (error) {
            const cause = await classifyWriteError(
              engine.fileSystem,
              error,
              file.bytes ?? 0,
            );
            reportIssue(file, getErrorCode(cause));
          }
        }
        set({ progress: null });
        return addedPages;
      },

      cancelImport: () => set({ isCancelled: true }),
      clearIssues: () => set({ issues: [] }),
    };
  });
}
