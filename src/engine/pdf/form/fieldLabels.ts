import { getText } from '../objects';
import type { ParsedPdf } from '../parse/loadParsedPdf';
import { readXfaLabels } from '../parse/xfa';
import type { Widget } from './formField';

function getPartialName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.lastIndexOf('.') + 1);
}

/** Turns `applicant.dateOfBirth_2` into `Applicant date of birth 2`. */
function humanizeFieldName(qualifiedName: string): string {
  // The ancestors of an XFA field, which ends in an index, are layout containers.
  const isXfaName = qualifiedName.endsWith(']');
  const words = (isXfaName ? getPartialName(qualifiedName) : qualifiedName)
    .replace(/\[\d+\]/g, '')
    .replace(
      /(?<=[a-z])[A-Z](?=[a-z])/g,
      initial => ` ${initial.toLowerCase()}`,
    )
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/[\s._]+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** A field's label is its tooltip, its XFA label or the words of its name, in that order. */
export function createLabelReader(pdf: ParsedPdf): (widget: Widget) => string {
  const xfaLabels = readXfaLabels(pdf);
  const fields = new Set([...pdf.widgets.values()].map(widget => widget.field));
  const partialNames = [...fields].map(field => getPartialName(field.name));
  return ({ dict, field }) => {
    const name = getPartialName(field.name);
    const isUnique =
      partialNames.indexOf(name) === partialNames.lastIndexOf(name);
    const label = getText(dict, 'TU') || (isUnique ? xfaLabels.get(name) : '');
    return label?.replace(/\s+/g, ' ').trim() || humanizeFieldName(field.name);
  };
}
