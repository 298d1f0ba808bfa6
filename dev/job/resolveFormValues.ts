import type { EngineContext } from '@/engine/context';
import {
  exceedsMaxLength,
  hasFlag,
  listSelectedValues,
  type FieldValue,
  type FormField,
} from '@/engine/pdf/form/formField';
import { listFormFields } from '@/engine/pdf/form/listFormFields';
import type { FormValue, Project } from '@/types/project';
import { AppError } from '@/utils/errors';

const CHECKED_WORDS = ['true', 'yes', 'y', 'on', 'x', '1', 'checked'];
const UNCHECKED_WORDS = ['false', 'no', 'n', 'off', '', '0', 'unchecked'];

function createValueError(fieldName: string, reason: string): AppError {
  return new AppError(
    'invalid-form-value',
    `formValues[${JSON.stringify(fieldName)}] ${reason}`,
  );
}

function foldText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Returns the exact matches or, if there are none, those that differ in case or outer spaces. */
function findMatches<Item>(
  items: Item[],
  text: string,
  getText: (item: Item) => string,
): Item[] {
  const exactMatches = items.filter(item => getText(item) === text);
  return exactMatches.length > 0
    ? exactMatches
    : items.filter(item => foldText(getText(item)) === foldText(text));
}

function parseOption(field: FormField, text: string): string {
  const valueMatches = findMatches(field.options, text, option => option.value);
  const matches =
    valueMatches.length > 0
      ? valueMatches
      : findMatches(field.options, text, option => option.label);
  if (new Set(matches.map(option => option.value)).size === 1) {
    return matches[0].value;
  }
  if (
    text.trim() === '' ||
    (field.kind === 'radio' && foldText(text) === 'off')
  ) {
    return '';
  }
  if (hasFlag(field, 'customText')) {
    return text;
  }
  const labels = JSON.stringify(field.options.map(option => option.label));
  throw createValueError(
    field.name,
    `must match one of ${labels}, received ${JSON.stringify(text)}`,
  );
}

function parseCheckbox(field: FormField, input: FieldValue): boolean {
  if (typeof input === 'boolean') {
    return input;
  }
  const word = foldText(input);
  if (
    CHECKED_WORDS.includes(word) ||
    word === foldText(field.options[0].value)
  ) {
    return true;
  }
  if (UNCHECKED_WORDS.includes(word)) {
    return false;
  }
  throw createValueError(
    field.name,
    `must be true or false, received ${JSON.stringify(input)}`,
  );
}

function parseText(field: FormField, input: string): string {
  const lineBreak = hasFlag(field, 'multiline') ? '\n' : ' ';
  const text = input
    .normalize()
    .trim()
    .replace(/\r\n?|\n/g, lineBreak);
  if (exceedsMaxLength(field, text)) {
    throw createValueError(
      field.name,
      `has ${text.length} characters, which exceeds maxLength ${field.maxLength}`,
    );
  }
  return text;
}

function parseFieldValue(field: FormField, input: FieldValue): FieldValue {
  if (field.kind === 'checkbox') {
    return parseCheckbox(field, input);
  }
  if (typeof input === 'boolean') {
    if (field.kind === 'text') {
      throw createValueError(field.name, `must be a string, received ${input}`);
    }
    return parseOption(field, input ? 'Yes' : 'No');
  }
  if (field.kind === 'text') {
    return parseText(field, input);
  }
  const selections = hasFlag(field, 'multiSelect')
    ? listSelectedValues(input)
    : [input];
  return selections.map(selection => parseOption(field, selection)).join('\n');
}

/**
 * Converts a job's `formValues` to what the Fill form screen would store. A
 * name applies to every form that has it. Rejects with `invalid-form-value`.
 */
export async function resolveFormValues(
  context: EngineContext,
  project: Pick<Project, 'pages' | 'pdfSources'>,
  inputByName: Record<string, FieldValue>,
): Promise<FormValue[]> {
  const fields = await listFormFields(context, project);
  return Object.entries(inputByName).flatMap(([name, input]) => {
    const matches = findMatches(fields, name, field => field.name);
    if (matches.length === 0) {
      throw createValueError(name, 'names no fillable field of any input');
    }
    return matches.map(field => ({
      sourcePath: field.page.sourcePath,
      fieldName: field.name,
      value: parseFieldValue(field, input),
    }));
  });
}
