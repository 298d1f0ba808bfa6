import { createStore, type StoreApi } from 'zustand/vanilla';
import { listExportDirectories, listProjectPaths } from '@/storage/orphans';
import type { Repository } from '@/storage/repository';
import type { Project } from '@/types/project';

/** Returns the fields of `project` to replace. */
export type ProjectUpdate = (project: Project) => Partial<Project>;

export interface ProjectState {
  projects: Project[];
  addProject(project: Project): Promise<void>;
  /**
   * Applies `update` at once, then saves. When the save rejects, the change
   * stays in memory and the next save of that project writes it.
   */
  updateProject(projectId: string, update: ProjectUpdate): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
}

export function getProject(
  { projects }: ProjectState,
  projectId: string,
): Project {
  const project = projects.find(({ id }) => id === projectId);
  if (!project) {
    throw new Error(`No project has projectId ${projectId}`);
  }
  return project;
}

function applyUpdate(project: Project, update: ProjectUpdate): Project {
  const next = { ...project, ...update(project) };
  const hasContentChanged =
    next.pages !== project.pages || next.formValues !== project.formValues;
  return {
    ...next,
    revision: hasContentChanged ? project.revision + 1 : project.revision,
    updatedAt: new Date().toISOString(),
  };
}

export function createProjectStore(
  initialProjects: Project[],
  repository: Repository,
  releasePaths: (paths: string[]) => Promise<void>,
): StoreApi<ProjectState> {
  return createStore<ProjectState>((set, get) => ({
    projects: initialProjects,

    async addProject(project) {
      await repository.saveProject(project);
      set({ projects: [...get().projects, project] });
    },

    async updateProject(projectId, update) {
      const previous = getProject(get(), projectId);
      const next = applyUpdate(previous, update);
      set({
        projects: get().projects.map(project =>
          project === previous ? next : project,
        ),
      });
      await repository.saveProject(next);
      if (next.lastExport !== previous.lastExport) {
        await releasePaths(listExportDirectories(previous.lastExport));
      }
    },

    async deleteProject(projectId) {
      const project = getProject(get(), projectId);
      await repository.deleteProject(projectId);
      set({ projects: get().projects.filter(({ id }) => id !== projectId) });
      await releasePaths(listProjectPaths(project));
    },
  }));
}
