import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useAppContext } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { getResultLimits, getResultStatus } from '@/engine/export/resultStatus';
import { useUpdateProject } from '@/hooks/useProject';
import {
  createExportStore,
  type ExportState,
  type ExportStep,
} from '@/store/exportStore';
import { getProject } from '@/store/projectStore';
import type { ExportOptions } from '@/types/export';
import { isFailingStatus } from '@/utils/byteSize';

interface ExportBuild extends Omit<ExportState, 'buildExport'> {
  startBuild(options: ExportOptions): void;
}

/** Builds the project and stores the result. Unmounting cancels a build in progress. */
export function useExportBuild(
  projectId: string,
  initialStep: ExportStep,
): ExportBuild {
  const { t } = useTranslation();
  const { engine, projectStore, services } = useAppContext();
  const { hideToast } = useToastControls();
  const updateProject = useUpdateProject(projectId);
  const [store] = useState(() =>
    createExportStore(engine, services.wakeLock, initialStep),
  );
  const { buildExport, ...state } = useStore(store);

  useEffect(() => () => store.getState().cancelBuild(), [store]);

  function startBuild(options: ExportOptions): void {
    Keyboard.dismiss();
    // A pending Undo from the Editor would change the pages during the build.
    hideToast();
    // A fallback action edits the project and builds it before the next render.
    const project = getProject(projectStore.getState(), projectId);
    void buildExport(project, options, result => {
      updateProject(() => ({ lastExport: result }));
      const status = getResultStatus(result, getResultLimits(project, result));
      services.haptics.playEffect(
        isFailingStatus(status) ? 'warning' : 'success',
      );
      AccessibilityInfo.announceForAccessibility(
        t(`export.size.status.${status}`),
      );
    });
  }

  return { ...state, startBuild };
}
