import {
  PDFDict,
  PDFHexString,
  PDFName,
  type PDFDocument,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { ensureArray } from '../copy/outputEntries';
import { getDict, getItems, getText } from '../objects';

interface FieldNode {
  ref: PDFRef;
  dict: PDFDict;
}

export function appendChild(parent: FieldNode, child: FieldNode): void {
  child.dict.set(PDFName.Parent, parent.ref);
  ensureArray(parent.dict, 'Kids').push(child.ref);
}

/**
 * The fields of one source in the output's AcroForm. Readers give fields of
 * one name one value, so a root name that another source uses gets a suffix.
 */
export class FieldTree {
  private readonly output: PDFDocument;
  private readonly rootNames: Set<string | undefined>;
  private readonly nodes = new Map<string, FieldNode>();

  constructor(output: PDFDocument) {
    this.output = output;
    this.rootNames = new Set(
      getItems(getDict(output.catalog, 'AcroForm'), 'Fields')
        .filter(root => root instanceof PDFDict)
        .map(root => getText(root, 'T')),
    );
  }

  /** Returns the node of `qualifiedName`, adding it and its ancestors if they are new. */
  ensureNode(qualifiedName: string): FieldNode {
    const existingNode = this.nodes.get(qualifiedName);
    if (existingNode) {
      return existingNode;
    }
    // A trailing full stop, as in "Passport No.", is part of the name.
    const separatorIndex = qualifiedName.replace(/\.+$/, '').lastIndexOf('.');
    const isRoot = separatorIndex <= 0;
    const partialName = isRoot
      ? this.reserveRootName(qualifiedName)
      : qualifiedName.slice(separatorIndex + 1);
    const dict = this.output.context.obj({
      T: PDFHexString.fromText(partialName),
    });
    const node = { dict, ref: this.output.context.register(dict) };
    if (isRoot) {
      this.output.catalog.getOrCreateAcroForm().addField(node.ref);
    } else {
      appendChild(
        this.ensureNode(qualifiedName.slice(0, separatorIndex)),
        node,
      );
    }
    this.nodes.set(qualifiedName, node);
    return node;
  }

  private reserveRootName(name: string): string {
    let uniqueName = name;
    for (let suffix = 2; this.rootNames.has(uniqueName); suffix++) {
      uniqueName = `${name}_${suffix}`;
    }
    this.rootNames.add(uniqueName);
    return uniqueName;
  }
}
