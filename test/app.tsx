import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createProject } from '@/engine/project/createProject';
import { createRepository } from '@/storage/repository';
import type { Project } from '@/types/project';
import { App } from '../App';
import { createSolidImage, importTestImage } from './fixtures/images';
import type { TestServices } from './testServices';

/** Renders the whole app and waits for its first screen. */
export async function launchApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

/** Calls the AppState listeners that are still subscribed. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    subscribedCalls.forEach(([, listener]) => listener(state)),
  );
}

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function storeProject(
  services: TestServices,
  fields: Partial<Project>,
): Promise<Project> {
  const project = createProject({ name: 'Visa papers', ...fields });
  await createRepository(services.keyValueStore).saveProject(project);
  return project;
}

/** Stores a project with one solid photo for each of `colors`. */
export async function storeColorProject(
  services: TestServices,
  colors: string[],
  fields: Partial<Project> = {},
): Promise<Project> {
  const pages = [];
  for (const color of colors) {
    const bytes = await createSolidImage(color).jpeg().toBuffer();
    pages.push(await importTestImage(services, bytes));
  }
  const suggestedCorners = Object.fromEntries(
    pages.map(page => [page.id, null]),
  );
  return storeProject(services, { pages, suggestedCorners, ...fields });
}

export async function loadStoredProjects(
  services: TestServices,
): Promise<Project[]> {
  return (await createRepository(services.keyValueStore).loadRecords())
    .projects;
}

/** Launches the app and opens `project` in the Editor. */
export async function launchEditor(
  services: TestServices,
  project: Project,
): Promise<void> {
  await launchApp(services);
  fireEvent.press(screen.getByText(project.name));
  await screen.findByText('Add pages', { includeHiddenElements: true });
}
