import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { findPreset } from '@/data/presets';
import { useAutosave } from '@/hooks/useAutosave';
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

export interface ExportForm {
  /** Includes the edits that are not saved yet. */
  project: Project;
  preset: Preset | null;
  /** What the fields show. */
  values: ExportOptions;
  limitInput: LimitInput;
  /** What Build uses; null while the limit field is invalid. */
  options: ExportOptions | null;
  /** Discards the edits to every field that a preset fills in. */
  selectPreset(preset: Preset | null): void;
  setLimitInput(input: LimitInput): void;
  setValues(changes: Partial<ExportOptions>): void;
}

export function useExportForm(storedProject: Project): ExportForm {
  const defaultPageSize = useDefaultPageSize();
  const { id, presetId, exportOverrides } = storedProject;
  const updateProject = useUpdateProject(id);
  const [draft, setDraft] = useState({ presetId, exportOverrides });
  const project = { ...storedProject, ...draft };
  const preset = findPreset(draft.presetId);
  const values = resolveExportOptions(project, defaultPageSize);
  const [limitInput, setLimitInput] = useState(() =>
    createLimitInput(values.maxBytes, 'MB', preset?.bytesPerMegabyte),
  );
  const isValid = parseLimit(limitInput, preset?.bytesPerMegabyte).isValid;
  const fileName = sanitizeBaseName(values.fileName) || project.name;

  useAutosave(draft, () => {
    if (!isEqual(draft, { presetId, exportOverrides })) {
      updateProject(() => draft);
    }
  });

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
