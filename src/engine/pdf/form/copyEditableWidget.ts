import {
  PDFHexString,
  PDFName,
  PDFString,
  type PDFDict,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { transformRect, type Matrix } from '../../geometry/matrix';
import {
  registerStandardFont,
  STANDARD_FONT_NAME,
} from '../appearance/standardText';
import { readTextStyle } from '../appearance/textStyle';
import {
  createButtonAppearance,
  createWidgetAppearance,
  getCurrentValue,
  isButtonOn,
} from '../appearance/widgetAppearance';
import { convertToPdfRect, formatOperation } from '../coordinates';
import type { CopyContext } from '../copy/copyContext';
import { ensureDict } from '../copy/outputEntries';
import { parseKeyList } from '../copy/renderingKeys';
import { getDict } from '../objects';
import { appendChild } from './FieldTree';
import { isButtonField, listSelectedValues, type Widget } from './formField';

// Scripts, default values and rich text values are not listed.
const FIELD_KEYS = parseKeyList('FT Ff Q MaxLen Opt TU');
const WIDGET_KEYS = parseKeyList('Type Subtype F Border BS');
const CHARACTERISTICS_KEYS = parseKeyList('R BC BG CA');

const VALUE = PDFName.of('V');
const APPEARANCE = PDFName.of('AP');

function writeButtonState(
  copyContext: CopyContext,
  widget: Widget,
  fieldDict: PDFDict,
  widgetDict: PDFDict,
): void {
  const isOn = isButtonOn(copyContext, widget);
  const state = PDFName.of(isOn ? widget.onState : 'Off');
  const states = {
    [widget.onState]: createButtonAppearance(copyContext, widget, true),
    Off: createButtonAppearance(copyContext, widget, false),
  };
  widgetDict.set(APPEARANCE, widgetDict.context.obj({ N: states }));
  widgetDict.set(PDFName.of('AS'), state);
  // The value comes from copied widgets only: a selection on a removed page stays out.
  if (isOn || !fieldDict.has(VALUE)) {
    fieldDict.set(VALUE, state);
  }
}

function writeTextValue(
  copyContext: CopyContext,
  { field }: Widget,
  fieldDict: PDFDict,
): void {
  const value = String(getCurrentValue(copyContext, field));
  if (value === '') {
    return;
  }
  const texts = field.kind === 'choice' ? listSelectedValues(value) : [value];
  const strings = texts.map(PDFHexString.fromText);
  fieldDict.set(
    VALUE,
    strings.length === 1 ? strings[0] : fieldDict.context.obj(strings),
  );
}

/** Sets the font, size and colour that a reader uses when the field is edited. */
function writeDefaultAppearance(
  copyContext: CopyContext,
  widget: Widget,
  fieldDict: PDFDict,
  scale: number,
): void {
  const { fontSize, colorOperation } = readTextStyle(
    copyContext.source,
    widget,
  );
  const fontOperation = `/${STANDARD_FONT_NAME} ${formatOperation([fontSize * scale], 'Tf')}`;
  fieldDict.set(
    PDFName.of('DA'),
    PDFString.of(`${fontOperation} ${colorOperation}`),
  );
  const acroForm = copyContext.output.catalog.getOrCreateAcroForm().dict;
  ensureDict(ensureDict(acroForm, 'DR'), 'Font').set(
    PDFName.of(STANDARD_FONT_NAME),
    registerStandardFont(copyContext),
  );
}

/** Adds `widget` to the output's form. Its field is rebuilt, so no widget of another page follows. */
export async function copyEditableWidget(
  copyContext: CopyContext,
  widget: Widget,
  transform: Matrix,
): Promise<PDFRef> {
  const {
    copier,
    fieldTree,
    output: { context },
  } = copyContext;
  const fieldNode = fieldTree.ensureNode(widget.field.name);
  for (const [key, value] of copier
    .copyEntries(widget.dict, FIELD_KEYS)
    .entries()) {
    fieldNode.dict.set(key, value);
  }

  const dict = copier.copyEntries(widget.dict, WIDGET_KEYS);
  const rect = transformRect(transform, widget.rect);
  dict.set(PDFName.of('Rect'), context.obj(convertToPdfRect(rect)));
  const characteristics = getDict(widget.dict, 'MK');
  if (characteristics) {
    dict.set(
      PDFName.of('MK'),
      copier.copyEntries(characteristics, CHARACTERISTICS_KEYS),
    );
  }

  if (isButtonField(widget.field)) {
    writeButtonState(copyContext, widget, fieldNode.dict, dict);
  } else {
    writeTextValue(copyContext, widget, fieldNode.dict);
    writeDefaultAppearance(
      copyContext,
      widget,
      fieldNode.dict,
      rect.w / widget.rect.w,
    );
    const appearanceRef = await createWidgetAppearance(copyContext, widget);
    if (appearanceRef) {
      dict.set(APPEARANCE, context.obj({ N: appearanceRef }));
    }
  }

  const ref = context.register(dict);
  appendChild(fieldNode, { ref, dict });
  return ref;
}
