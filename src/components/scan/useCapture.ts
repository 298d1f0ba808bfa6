import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useImportFiles } from '@/components/import/useImportFiles';
import { useProjectStore, useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { MAX_PAGE_COUNT } from '@/engine/project/pages';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { ScreenProps } from '@/navigation/routes';
import type { PickedFile } from '@/services/pickers';
import type { Project } from '@/types/project';
import { createId } from '@/utils/createId';
import { AppError, getErrorCode, type ErrorCode } from '@/utils/errors';
import { useSavePhoto } from './useSavePhoto';

/** What the Scanner screen explains while it has no photo to review. */
export type CaptureStatus =
  | 'scanning'
  | 'no-pages'
  | 'scanner-unavailable'
  | 'permission-denied'
  | 'camera-unavailable'
  | 'project-full';

const STATUS_BY_ERROR_CODE: Partial<
  Record<ErrorCode | 'unexpected', CaptureStatus>
> = {
  'scanner-unavailable': 'scanner-unavailable',
  'permission-denied': 'permission-denied',
  'camera-unavailable': 'camera-unavailable',
  'too-many-pages': 'project-full',
};

export interface Capture {
  /** Undefined until a new project has its first page. */
  project: Project | undefined;
  /** The latest page from the plain camera. */
  photoPageId: string | null;
  isTakingPhoto: boolean;
  status: CaptureStatus;
  scanPages(): void;
  takePhoto(replacedPageId?: string): void;
  importPhotos(): void;
  openEditor(): void;
}

/** Starts the route's capture method on mount, and saves each page as it arrives. */
export function useCapture({
  navigation,
  route: { params },
}: ScreenProps<'Scanner'>): Capture {
  const { camera, documentScanner, permissions, photoPicker } = useServices();
  const { showError } = useToastControls();
  const [projectId] = useState(() => params.projectId ?? createId());
  const [status, setStatus] = useState<CaptureStatus>('scanning');
  const [photoPageId, setPhotoPageId] = useState<string | null>(null);
  const [isTakingPhoto, setIsTakingPhoto] = useState(
    params.method === 'camera',
  );
  const project = useProjectStore(({ projects }) =>
    projects.find(({ id }) => id === projectId),
  );
  const importFiles = useImportFiles();
  const savePhoto = useSavePhoto(projectId);
  const maxPageCount = MAX_PAGE_COUNT - (project?.pages.length ?? 0);

  function handleError(error: unknown): void {
    const errorStatus = STATUS_BY_ERROR_CODE[getErrorCode(error)];
    setStatus(errorStatus ?? 'no-pages');
    if (!errorStatus || photoPageId) {
      showError(error);
    }
  }

  function assertPageCapacity(): void {
    if (maxPageCount <= 0) {
      throw new AppError('too-many-pages', `maxPageCount is ${maxPageCount}`);
    }
  }

  async function requestPermission(): Promise<void> {
    const permission = await permissions.requestCamera();
    if (permission !== 'granted') {
      throw new AppError(
        permission === 'denied' ? 'permission-denied' : 'camera-unavailable',
        `The camera permission is ${permission}`,
      );
    }
  }

  // Both check the focus, because a result can arrive after Back.
  function closeScanner(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function openEditor(): void {
    if (params.projectId !== null) {
      closeScanner();
    } else if (navigation.isFocused()) {
      navigation.replace('Editor', { projectId });
    }
  }

  async function addFiles(
    files: PickedFile[],
    sourceType: 'scan' | 'photo',
  ): Promise<void> {
    const pages = await importFiles({ projectId, files, sourceType });
    if (pages.length > 0) {
      openEditor();
    } else if (sourceType === 'scan') {
      setStatus('no-pages');
    }
  }

  async function scanPages(): Promise<void> {
    setStatus('scanning');
    assertPageCapacity();
    await requestPermission();
    const files = await documentScanner.scanPages({ maxPageCount });
    // On Android a failure can look like a cancel, so the plain camera stays on offer.
    if (files.length === 0 && Platform.OS === 'ios') {
      closeScanner();
    } else {
      await addFiles(files, 'scan');
    }
  }

  async function takePhoto(replacedPageId?: string): Promise<void> {
    setIsTakingPhoto(true);
    setStatus('no-pages');
    try {
      if (!replacedPageId) {
        assertPageCapacity();
      }
      await requestPermission();
      const file = await camera.takePhoto();
      if (file) {
        setPhotoPageId((await savePhoto(file, replacedPageId)) ?? photoPageId);
      } else if (!photoPageId) {
        closeScanner();
      }
    } finally {
      setIsTakingPhoto(false);
    }
  }

  async function importPhotos(): Promise<void> {
    const files = await photoPicker.pickPhotos({ allowMultiple: true });
    await addFiles(files, 'photo');
  }

  const startCapture = params.method === 'scanner' ? scanPages : takePhoto;

  async function resumeIfGranted(): Promise<void> {
    if ((await permissions.checkCamera()) === 'granted') {
      await startCapture();
    }
  }

  const handleMount = useEffectEvent(() => startCapture().catch(handleError));
  useEffect(() => {
    void handleMount();
  }, []);

  useAppStateListener('enterForeground', () => {
    if (status === 'permission-denied') {
      resumeIfGranted().catch(handleError);
    }
  });

  return {
    project,
    photoPageId,
    isTakingPhoto,
    status,
    scanPages: () => scanPages().catch(handleError),
    takePhoto: replacedPageId => takePhoto(replacedPageId).catch(handleError),
    importPhotos: useExclusiveAction(importPhotos, showError),
    openEditor,
  };
}
