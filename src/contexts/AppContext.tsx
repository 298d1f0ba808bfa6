import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { LoadingView } from '@/components/common/LoadingView';
import type { EngineContext } from '@/engine/context';
import type { Services } from '@/services';
import { loadAppRuntime, type AppRuntime } from '@/store/appRuntime';
import type { ImportState } from '@/store/importStore';
import type { PasswordState } from '@/store/passwordStore';
import type { ProjectState } from '@/store/projectStore';
import type { SettingsState } from '@/store/settingsStore';
import type { SignatureState } from '@/store/signatureStore';
import { useRequiredContext } from './useRequiredContext';

interface AppContextValue extends AppRuntime {
  services: Services;
  /** Discards all state in memory and loads the stored records again. */
  reloadRuntime(): void;
}

const AppContext = createContext<AppContextValue | null>(null);
AppContext.displayName = 'AppContext';

export function AppProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [value, setValue] = useState<AppContextValue | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!value) {
      const reloadRuntime = (): void => setValue(null);
      loadAppRuntime(services).then(
        runtime => setValue({ ...runtime, services, reloadRuntime }),
        showBoundary,
      );
    }
  }, [services, value, showBoundary]);

  return value ? (
    <AppContext value={value}>{children}</AppContext>
  ) : (
    <LoadingView />
  );
}

export function useAppContext(): AppContextValue {
  return useRequiredContext(AppContext);
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useEngine(): EngineContext {
  return useAppContext().engine;
}

export function useProjectStore<Slice>(
  selector: (state: ProjectState) => Slice,
): Slice {
  return useStore(useAppContext().projectStore, selector);
}

export function useSignatureStore<Slice>(
  selector: (state: SignatureState) => Slice,
): Slice {
  return useStore(useAppContext().signatureStore, selector);
}

export function useSettingsStore(): SettingsState {
  return useStore(useAppContext().settingsStore);
}

export function useImportStore<Slice>(
  selector: (state: ImportState) => Slice,
): Slice {
  return useStore(useAppContext().importStore, selector);
}

export function usePasswordStore<Slice>(
  selector: (state: PasswordState) => Slice,
): Slice {
  return useStore(useAppContext().passwordStore, selector);
}
