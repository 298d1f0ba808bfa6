import { PDFBool, type PDFRawStream, type PDFRef } from '@cantoo/pdf-lib';
import { insetRect } from '../../geometry/shapes';
import type { CopyContext } from '../copy/copyContext';
import {
  hasFlag,
  isButtonField,
  listSelectedLabels,
  splitCharacters,
  type FieldValue,
  type FormField,
  type Widget,
} from '../form/formField';
import { getEntry } from '../objects';
import { analyzeContent } from '../parse/analyzeContent';
import { findAppearance, getBorderWidth } from '../parse/annotations';
import {
  createDrawing,
  drawCheckMark,
  listCombCells,
  registerDrawing,
  type Drawing,
} from './drawing';
import { drawShapedText } from './shapedText';
import { drawStandardText, isStandardText } from './standardText';
import { readTextStyle } from './textStyle';

/** Between a field's border and its text. */
const TEXT_PADDING_PT = 1.5;
/** Fonts have no glyph for them. */
const CONTROL_CHARACTERS = /(?!\n)\p{Cc}/gu;

export function getCurrentValue(
  { editedValues }: CopyContext,
  field: FormField,
): FieldValue {
  return editedValues.get(field.name) ?? field.value;
}

export function isButtonOn(
  { editedValues }: CopyContext,
  widget: Widget,
): boolean {
  const value = editedValues.get(widget.field.name) ?? widget.isOn;
  return value === true || value === widget.optionValue;
}

/** Uses the form's own drawing of a checkbox or radio button where it has one. */
export function createButtonAppearance(
  copyContext: CopyContext,
  widget: Widget,
  isOn: boolean,
): PDFRef | undefined {
  const onAppearance = findAppearance(widget.dict, widget.onState);
  const offAppearance = findAppearance(widget.dict, 'Off');
  if (onAppearance && onAppearance !== offAppearance) {
    const appearance = isOn ? onAppearance : offAppearance;
    return appearance && copyContext.copier.copyAppearance(appearance);
  }
  const drawing = createDrawing(copyContext, widget);
  if (isOn) {
    drawCheckMark(drawing);
  }
  return registerDrawing(drawing);
}

function formatFieldText(field: FormField, value: FieldValue): string {
  if (field.kind === 'choice') {
    return listSelectedLabels(field, value).join('\n');
  }
  const text = String(value).normalize().replace(CONTROL_CHARACTERS, ' ');
  if (hasFlag(field, 'password')) {
    return '*'.repeat(splitCharacters(text).length);
  }
  return hasFlag(field, 'multiline') ? text : text.replaceAll('\n', ' ');
}

async function drawFieldText(
  copyContext: CopyContext,
  drawing: Drawing,
  widget: Widget,
  text: string,
): Promise<void> {
  const { box } = drawing;
  const style = readTextStyle(copyContext.source, widget);
  const drawText = isStandardText(text) ? drawStandardText : drawShapedText;
  const cells = listCombCells(widget, box);
  const characters = splitCharacters(text);
  // A reader that edits the field replaces the content marked /Tx.
  drawing.operations.push('/Tx BMC q', style.colorOperation);
  if (characters.length <= cells.length) {
    const cellStyle = {
      ...style,
      alignment: 'center',
      isMultiline: false,
    } as const;
    for (const [index, character] of characters.entries()) {
      await drawText(copyContext, drawing, character, cellStyle, cells[index]);
    }
  } else {
    const padding = Math.min(
      getBorderWidth(widget.dict) + TEXT_PADDING_PT,
      box.w / 4,
      box.h / 4,
    );
    await drawText(
      copyContext,
      drawing,
      text,
      style,
      insetRect(box, padding, style.isMultiline ? padding : 0),
    );
  }
  drawing.operations.push('Q EMC');
}

/** Some form fillers store a value and leave its drawing to the reader. */
function isAppearanceCurrent(
  { source, editedValues }: CopyContext,
  field: FormField,
  appearance: PDFRawStream,
): boolean {
  return (
    !editedValues.has(field.name) &&
    getEntry(source.acroForm, 'NeedAppearances') !== PDFBool.True &&
    (field.value === '' || analyzeContent(appearance).resourceKeys.size > 0)
  );
}

/** Returns a form XObject that shows the widget's current value, or undefined if it is blank. */
export async function createWidgetAppearance(
  copyContext: CopyContext,
  widget: Widget,
): Promise<PDFRef | undefined> {
  const { field } = widget;
  if (isButtonField(field)) {
    return createButtonAppearance(
      copyContext,
      widget,
      isButtonOn(copyContext, widget),
    );
  }
  const appearance = findAppearance(widget.dict);
  if (appearance && isAppearanceCurrent(copyContext, field, appearance)) {
    return copyContext.copier.copyAppearance(appearance);
  }
  const drawing = createDrawing(copyContext, widget);
  const text = formatFieldText(field, getCurrentValue(copyContext, field));
  if (text.trim()) {
    await drawFieldText(copyContext, drawing, widget, text);
  }
  return registerDrawing(drawing);
}
