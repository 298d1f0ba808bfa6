import type { Size } from '@/types/geometry';
import type { Preset } from '@/types/preset';
import {
  createLimitInput,
  parseLimit,
  type LimitInput,
} from '@/utils/parseLimit';
import { parseInteger } from '@/utils/parseNumber';
import { COVER_FRAME, type CropFrame } from './cropFrame';
import { isPhotoDimension, type ResizeOptions } from './resizePhoto';

/** The backgrounds that identity photos are asked to have. */
export const BACKGROUND_COLORS = [
  { name: 'white', value: '#FFFFFF' },
  { name: 'lightGrey', value: '#E1E2E4' },
  { name: 'lightBlue', value: '#CFE4F7' },
  { name: 'blue', value: '#2F74D0' },
  { name: 'red', value: '#D81E26' },
  { name: 'black', value: '#000000' },
] as const;

export interface ResizeForm {
  preset: Preset | null;
  widthText: string;
  heightText: string;
  /** The last valid width and height, so that the frame keeps its shape during typing. */
  outputSize: Size;
  limit: LimitInput;
  frame: CropFrame;
  backgroundColor: string;
  fileName: string;
}

export type ResizeFormChanges = Partial<Omit<ResizeForm, 'outputSize'>>;

export const INITIAL_FORM: ResizeForm = {
  preset: null,
  widthText: '600',
  heightText: '600',
  outputSize: { width: 600, height: 600 },
  limit: createLimitInput(null, 'KB'),
  frame: COVER_FRAME,
  backgroundColor: BACKGROUND_COLORS[0].value,
  fileName: '',
};

/** Returns null unless `text` is a whole number in range. A pasted `px` is ignored. */
export function parseDimension(text: string): number | null {
  const value = parseInteger(text.replace(/(px|pixels)\s*$/i, ''));
  return value !== null && isPhotoDimension(value) ? value : null;
}

export function applyFormChanges(
  form: ResizeForm,
  changes: ResizeFormChanges,
): ResizeForm {
  const next = { ...form, ...changes };
  const outputSize = {
    width: parseDimension(next.widthText) ?? form.outputSize.width,
    height: parseDimension(next.heightText) ?? form.outputSize.height,
  };
  return { ...next, outputSize };
}

/** Removing the preset leaves the fields as they are. */
export function createPresetChanges(preset: Preset | null): ResizeFormChanges {
  if (!preset) {
    return { preset };
  }
  return {
    preset,
    widthText: String(preset.pixelW),
    heightText: String(preset.pixelH),
    limit: createLimitInput(preset.maxBytes, 'KB', preset.bytesPerMegabyte),
    fileName: preset.fileNamePattern,
  };
}

/** Returns null while any field is invalid. */
export function createResizeOptions(form: ResizeForm): ResizeOptions | null {
  const { preset, outputSize, frame, backgroundColor, fileName } = form;
  const limit = parseLimit(form.limit, preset?.bytesPerMegabyte);
  const dimensions = [form.widthText, form.heightText].map(parseDimension);
  if (!limit.isValid || dimensions.includes(null)) {
    return null;
  }
  return {
    outputSize,
    frame,
    backgroundColor,
    fileName,
    maxBytes: limit.maxBytes,
    minBytes: preset?.minBytes ?? null,
    dpiTag: preset?.dpiTag ?? null,
  };
}
