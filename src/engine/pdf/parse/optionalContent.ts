import { PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';
import { getDict, getEntry, getItems, getName, listItems } from '../objects';

/** Returns the state of an optional content group (a layer) when the file is opened. */
export function isGroupVisible(catalog: PDFDict, group: PDFDict): boolean {
  const viewState = getName(
    getDict(getDict(group, 'Usage'), 'View'),
    'ViewState',
  );
  if (viewState) {
    return viewState !== 'OFF';
  }
  const configuration = getDict(getDict(catalog, 'OCProperties'), 'D');
  return getName(configuration, 'BaseState') === 'OFF'
    ? getItems(configuration, 'ON').includes(group)
    : !getItems(configuration, 'OFF').includes(group);
}

function evaluateExpression(catalog: PDFDict, expression: PDFObject): boolean {
  if (expression instanceof PDFDict) {
    return isGroupVisible(catalog, expression);
  }
  const [operator, ...operands] = listItems(expression);
  const states = operands.map(operand => evaluateExpression(catalog, operand));
  if (operator === PDFName.of('Not')) {
    return !states[0];
  }
  return operator === PDFName.of('Or')
    ? states.includes(true)
    : !states.includes(false);
}

/** Evaluates the /OC entry of `dict`, which is a group or a membership dictionary. */
export function isOptionalContentVisible(
  catalog: PDFDict,
  dict: PDFDict,
): boolean {
  const condition = getDict(dict, 'OC');
  const expression =
    getName(condition, 'Type') === 'OCMD'
      ? getEntry(condition, 'VE')
      : condition;
  if (expression) {
    return evaluateExpression(catalog, expression);
  }
  const states = getItems(condition, 'OCGs')
    .filter(group => group instanceof PDFDict)
    .map(group => isGroupVisible(catalog, group));
  if (states.length === 0) {
    return true;
  }
  switch (getName(condition, 'P')) {
    case 'AllOn':
      return !states.includes(false);
    case 'AllOff':
      return !states.includes(true);
    case 'AnyOff':
      return states.includes(false);
    default:
      return states.includes(true);
  }
}
