import { useEffect, useEffectEvent, useState } from 'react';
import { findPreset } from '@/data/presets';
import { useDefaultPageSize } from '@/hooks/useDefaultPageSize';
import { useUpdateProject } from '@/hooks/useProject';
import { resolveExportOptions } from '@/store/exportOptions';
import type { ExportOptions } from '@/types/export';
import type { Preset } from '@/types/preset';
import type { Project } from '@/types/project';
import { sanitizeBaseName } from '@/utils/fileName';
import {
  createLimitInput,
  parseLimit,
  type LimitInput,
} from '@/utils/parseLimit';

/** Saving a project of 200 pages at every keystroke would make typing lag. */
const SAVE_DELAY_MS = 500;

type Draft = Pick<Project, 'presetId' | 'exportOverrides'>;

export interface ExportForm {
  /** Includes the edits that are not saved yet. */
  project: Project;
  preset: Preset | null;
  /** What the fields show. */
  values: ExportOptions;
  limitInput: LimitInput;
  /** What Build uses; null while the limit field is invalid. */
  options: ExportOptions | null;
  selectPreset(preset: Preset | null): void;
  setLimitInput(input: LimitInput): void;
  setValues(changes: Partial<ExportOptions>): void;
}

/** Form state that is saved to `project` after a pause in editing, and on unmount. */
function useDraft(project: Project): [Draft, (draft: Draft) => void] {
  const { id, presetId, exportOverrides } = project;
  const updateProject = useUpdateProject(id);
  const [draft, setDraft] = useState({ presetId, exportOverrides });

  const saveDraft = useEffectEvent(() => {
    if (
      draft.presetId !== presetId ||
      draft.exportOverrides !== exportOverrides
    ) {
      updateProject(() => draft);
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveDraft(), []);

  return [draft, setDraft];
}

export function useExportForm(storedProject: Project): ExportForm {
  const defaultPageSize = useDefaultPageSize();
  const [draft, setDraft] = useDraft(storedProject);
  const project = { ...storedProject, ...draft };
  const preset = findPreset(draft.presetId);
  const values = resolveExportOptions(project, defaultPageSize);
  const [limitInput, setLimitInput] = useState(() =>
    createLimitInput(values.maxBytes, 'MB', preset?.bytesPerMegabyte),
  );
  const isValid = parseLimit(limitInput, preset?.bytesPerMegabyte).isValid;
  const fileName = sanitizeBaseName(values.fileName) || project.name;

  function setValues(changes: Partial<ExportOptions>): void {
    setDraft({
      ...draft,
      exportOverrides: { ...draft.exportOverrides, ...changes },
    });
  }

  return {
    project,
    preset,
    values,
    limitInput,
    options: isValid ? { ...values, fileName } : null,
    setValues,

    selectPreset(selectedPreset) {
      if (selectedPreset === null && preset === null) {
        return;
      }
      setDraft({
        presetId: selectedPreset?.id ?? null,
        exportOverrides: { flattenForm: values.flattenForm },
      });
      setLimitInput(
        createLimitInput(
          selectedPreset?.maxBytes ?? null,
          'MB',
          selectedPreset?.bytesPerMegabyte,
        ),
      );
    },

    setLimitInput(input) {
      setLimitInput(input);
      const limit = parseLimit(input, preset?.bytesPerMegabyte);
      if (limit.isValid) {
        setValues({ maxBytes: limit.maxBytes });
      }
    },
  };
}
