import type { PDFDict } from '@cantoo/pdf-lib';
import type { Rect } from '@/types/geometry';
import type { FormValue } from '@/types/project';

/**
 * A boolean for a checkbox, otherwise text or an option's `value`. The empty
 * string selects no option, and a multiple selection has one value per line.
 */
export type FieldValue = FormValue['value'];

export interface FieldOption {
  value: string;
  label: string;
}

export interface FormField {
  /** Fully qualified: the partial names of its ancestors, joined by full stops. */
  name: string;
  /** `signature` is an unsigned signature field, which the app does not fill. */
  kind: 'text' | 'checkbox' | 'radio' | 'choice' | 'signature';
  /** The value in the source file. */
  value: FieldValue;
  options: FieldOption[];
  /** Characters that a text field holds. */
  maxLength: number;
  isFillable: boolean;
  flags: number;
}

/** One occurrence of a field on a page. */
export interface Widget {
  field: FormField;
  /** The annotation, with the entries that it inherits from its field. */
  dict: PDFDict;
  rect: Rect;
  pageIndex: number;
  /** The appearance state of a checkbox or radio button that is on. */
  onState: string;
  /** True when the source file shows that state. */
  isOn: boolean;
  /** The `FieldOption.value` that turns a radio button on. */
  optionValue: string;
}

const FIELD_FLAGS = {
  readOnly: 1 << 0,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  dropdown: 1 << 17,
  customText: 1 << 18,
  multiSelect: 1 << 21,
  comb: 1 << 24,
};

export function hasFlag(
  { flags }: Pick<FormField, 'flags'>,
  flag: keyof typeof FIELD_FLAGS,
): boolean {
  return (flags & FIELD_FLAGS[flag]) !== 0;
}

export function isButtonField({ kind }: FormField): boolean {
  return kind === 'checkbox' || kind === 'radio';
}

export function listSelectedValues(value: FieldValue): string[] {
  return String(value).split('\n').filter(Boolean);
}

/** A value that matches no option is custom text and is its own label. */
export function listSelectedLabels(
  { options }: FormField,
  value: FieldValue,
): string[] {
  return listSelectedValues(value).map(
    selected =>
      options.find(option => option.value === selected)?.label ?? selected,
  );
}

/** Splits `text` into characters, each with its combining marks. */
export function splitCharacters(text: string): string[] {
  return text.match(/\P{M}\p{M}*/gu) ?? [];
}

/** The value that the form came with is accepted at any length. */
export function exceedsMaxLength(field: FormField, value: FieldValue): boolean {
  return (
    value !== field.value &&
    splitCharacters(String(value)).length > field.maxLength
  );
}
