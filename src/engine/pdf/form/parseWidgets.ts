import { PDFName, type PDFDict } from '@cantoo/pdf-lib';
import {
  decodeText,
  getDict,
  getItems,
  getName,
  getNameKey,
  getNumber,
  getText,
  inheritEntries,
  listAncestors,
  listItems,
} from '../objects';
import type { ParsedPage } from '../parse/parsePages';
import {
  hasFlag,
  type FieldOption,
  type FormField,
  type Widget,
} from './formField';

type WidgetEntry = Omit<Widget, 'field' | 'optionValue'> & {
  annotationDict: PDFDict;
};
type FieldContent = Pick<FormField, 'kind' | 'value'> & Partial<FormField>;

const INHERITED_KEYS = [
  'FT',
  'Ff',
  'V',
  'DA',
  'Q',
  'MaxLen',
  'Opt',
  'TU',
  'AA',
];
/** About two pages of text. It applies to a field that has no /MaxLen. */
const DEFAULT_MAX_LENGTH = 10_000;

function getQualifiedName(annotationDict: PDFDict): string {
  return listAncestors(annotationDict)
    .flatMap(node => getText(node, 'T') ?? [])
    .reverse()
    .join('.');
}

/** A name's bytes are UTF-8 in recent files and Latin-1 in older ones. */
function decodeStateName(state: string): string {
  try {
    return decodeURIComponent(state.replaceAll('#', '%'));
  } catch {
    return PDFName.of(state).decodeText();
  }
}

function getOnState(dict: PDFDict): string {
  const states =
    getDict(getDict(dict, 'AP'), 'N')?.keys().map(getNameKey) ?? [];
  return (
    [...states, getName(dict, 'AS')].find(state => state !== 'Off') ?? 'Yes'
  );
}

/** When a button field has /Opt, its states are indexes into that array. */
function getExportValue({ dict, onState }: WidgetEntry): string {
  return (
    decodeText(getItems(dict, 'Opt')[Number(onState)]) ??
    decodeStateName(onState)
  );
}

/**
 * Buttons of one page that share an export value are separate options and get
 * a number. On different pages they are copies of one option.
 */
function getOptionValue(entry: WidgetEntry, entries: WidgetEntry[]): string {
  const exportValue = getExportValue(entry);
  const index = entries
    .filter(
      other =>
        other.pageIndex === entry.pageIndex &&
        getExportValue(other) === exportValue,
    )
    .findIndex(other => other.onState === entry.onState);
  return index === 0 ? exportValue : `${exportValue} (${index + 1})`;
}

function parseButtonField(entries: WidgetEntry[], flags: number): FieldContent {
  const selected = entries.find(entry => entry.isOn);
  const values = new Set(entries.map(entry => getOptionValue(entry, entries)));
  const options = [...values].map(value => ({ value, label: value }));
  // Checkboxes that share a name but not a state exclude one another.
  return hasFlag({ flags }, 'radio') || options.length > 1
    ? {
        kind: 'radio',
        value: selected ? getOptionValue(selected, entries) : '',
        options,
      }
    : { kind: 'checkbox', value: selected !== undefined, options };
}

function parseTextField(dict: PDFDict, flags: number): FieldContent {
  const value = (getText(dict, 'V') ?? '').replace(/\r\n?/g, '\n');
  // Scripts do not run, so the applicant enters what they would have, such as a total.
  const isLeftToScripts =
    value === '' || getDict(getDict(dict, 'AA'), 'C') !== undefined;
  return {
    kind: 'text',
    value,
    maxLength: getNumber(dict, 'MaxLen') || DEFAULT_MAX_LENGTH,
    isFillable: isLeftToScripts || !hasFlag({ flags }, 'readOnly'),
  };
}

function parseChoiceField(dict: PDFDict): FieldContent {
  const options = getItems(dict, 'Opt').flatMap((item): FieldOption[] => {
    const [value = '', label = value] = listItems(item).map(decodeText);
    return value.trim() ? [{ value, label }] : [];
  });
  const values = getItems(dict, 'V')
    .map(decodeText)
    .filter(text => text?.trim());
  return { kind: 'choice', value: values.join('\n'), options };
}

/** Returns null for a push button or a signed signature, which are kept only as drawings. */
function parseFieldContent(
  entries: WidgetEntry[],
  flags: number,
): FieldContent | null {
  const { dict } = entries[0];
  switch (getName(dict, 'FT')) {
    case 'Tx':
      return parseTextField(dict, flags);
    case 'Ch':
      return parseChoiceField(dict);
    case 'Btn':
      return hasFlag({ flags }, 'pushButton')
        ? null
        : parseButtonField(entries, flags);
    case 'Sig':
      return getDict(dict, 'V')
        ? null
        : { kind: 'signature', value: '', isFillable: false };
    default:
      return null;
  }
}

function groupWidgetsByName(pages: ParsedPage[]): Map<string, WidgetEntry[]> {
  const groups = new Map<string, WidgetEntry[]>();
  pages.forEach((page, pageIndex) => {
    for (const { dict: annotationDict, subtype, rect } of page.annotations) {
      const name = subtype === 'Widget' && getQualifiedName(annotationDict);
      if (name) {
        const dict = inheritEntries(annotationDict, INHERITED_KEYS);
        const onState = getOnState(dict);
        const isOn = (getName(dict, 'AS') ?? getName(dict, 'V')) === onState;
        const entry = {
          annotationDict,
          dict,
          rect,
          pageIndex,
          onState,
          isOn,
        };
        groups.set(name, [...(groups.get(name) ?? []), entry]);
      }
    }
  });
  return groups;
}

/**
 * Reads fields from the pages' visible widgets, not from /AcroForm, which can
 * list fields of deleted pages and omit those of merged ones.
 */
export function parseWidgets(pages: ParsedPage[]): Map<PDFDict, Widget> {
  const widgets = new Map<PDFDict, Widget>();
  for (const [name, entries] of groupWidgetsByName(pages)) {
    const flags = getNumber(entries[0].dict, 'Ff') ?? 0;
    const content = parseFieldContent(entries, flags);
    if (content) {
      const field = {
        name,
        flags,
        options: [],
        isFillable: !hasFlag({ flags }, 'readOnly'),
        maxLength: DEFAULT_MAX_LENGTH,
        ...content,
      };
      for (const entry of entries) {
        const optionValue = getOptionValue(entry, entries);
        widgets.set(entry.annotationDict, { ...entry, field, optionValue });
      }
    }
  }
  return widgets;
}
