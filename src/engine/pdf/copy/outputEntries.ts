import { PDFArray, PDFDict, PDFName, type PDFRef } from '@cantoo/pdf-lib';

/** Returns the dictionary at `key`, adding an empty one if there is none. */
export function ensureDict(parent: PDFDict, key: string): PDFDict {
  const name = PDFName.of(key);
  if (!parent.has(name)) {
    parent.set(name, parent.context.obj({}));
  }
  return parent.lookup(name, PDFDict);
}

/** Returns the array at `key`, adding an empty one if there is none. */
export function ensureArray(parent: PDFDict, key: string): PDFArray {
  const name = PDFName.of(key);
  if (!parent.has(name)) {
    parent.set(name, parent.context.obj([]));
  }
  return parent.lookup(name, PDFArray);
}

/** Adds `ref` to a resource dictionary and returns its new name. */
export function addResource(
  resources: PDFDict,
  category: 'Font' | 'XObject',
  ref: PDFRef,
): PDFName {
  const entries = ensureDict(resources, category);
  let index = ref.objectNumber;
  while (entries.has(PDFName.of(`R${index}`))) {
    index++;
  }
  const name = PDFName.of(`R${index}`);
  entries.set(name, ref);
  return name;
}
