import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { composeMatrices, type Matrix } from '../../geometry/matrix';
import { convertToPdfMatrix, getMatrix } from '../coordinates';
import { assertParsed, getDict, getName } from '../objects';
import {
  analyzeContent,
  getOwnDict,
  hasNestedContent,
  selectResources,
  type Resource,
} from '../parse/analyzeContent';
import type { ParsedPdf } from '../parse/loadParsedPdf';
import { isGroupVisible } from '../parse/optionalContent';
import { ensureArray, ensureDict } from './outputEntries';
import { NAME_MAP_KEYS, RENDERING_KEYS } from './renderingKeys';
import { stripImageMetadata } from './stripImageMetadata';

/**
 * Copies objects of one source into `output`, following only `RENDERING_KEYS`
 * and the resources that content names. Each object is copied once, so pages
 * share their fonts and images.
 */
export class ResourceCopier {
  private readonly source: ParsedPdf;
  private readonly output: PDFDocument;
  private readonly context: PDFContext;
  private readonly outputRefs = new Map<PDFObject | string, PDFRef>();

  constructor(source: ParsedPdf, output: PDFDocument) {
    this.source = source;
    this.output = output;
    this.context = output.context;
  }

  /** Registers the result of `createObject` in the output, once for each `key`. */
  registerOnce(
    key: PDFObject | string,
    createObject: (ref: PDFRef) => PDFObject,
  ): PDFRef {
    let ref = this.outputRefs.get(key);
    if (!ref) {
      // The reference exists before its object, so that a cycle ends here.
      ref = this.context.nextRef();
      this.outputRefs.set(key, ref);
      this.context.assign(ref, createObject(ref));
    }
    return ref;
  }

  /** Returns a new dictionary with those of `keys` that `dict` has. */
  copyEntries(dict: PDFDict, keys: PDFName[]): PDFDict {
    const copy = this.context.obj({});
    for (const key of keys) {
      const value = dict.get(key);
      const nameMap = NAME_MAP_KEYS.has(key) && dict.lookup(key);
      if (nameMap instanceof PDFDict) {
        copy.set(key, this.copyEntries(nameMap, nameMap.keys()));
      } else if (value) {
        copy.set(key, this.copyObject(value));
      }
    }
    return copy;
  }

  /** A page's patterns ignore the `cm` operator, so they receive `pageTransform` themselves. */
  copyResources(resources: Resource[], pageTransform?: Matrix): PDFDict {
    const copy = this.context.obj({});
    for (const { category, name, value } of resources) {
      ensureDict(copy, category).set(
        name,
        category === 'Pattern' && pageTransform
          ? this.copyPattern(value, pageTransform)
          : this.copyObject(value),
      );
    }
    return copy;
  }

  /** Copies an annotation's appearance stream as a self-contained form XObject. */
  copyAppearance(stream: PDFRawStream): PDFRef {
    return this.registerOnce(stream, () => {
      const { resources, missingKeys } = analyzeContent(stream);
      const defaults = selectResources(
        getDict(this.source.acroForm, 'DR'),
        missingKeys,
      );
      const dict = this.copyRenderingEntries(stream.dict);
      dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
      dict.set(
        PDFName.Resources,
        this.copyResources([...resources, ...defaults.resources]),
      );
      return PDFRawStream.of(dict, stream.contents);
    });
  }

  private copyRenderingEntries(dict: PDFDict): PDFDict {
    return this.copyEntries(
      dict,
      dict.keys().filter(key => RENDERING_KEYS.has(key)),
    );
  }

  private resolveObject(object: PDFObject): PDFObject {
    return this.source.catalog.context.lookup(object) ?? PDFNull;
  }

  private copyObject(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) {
      return this.registerOnce(object, ref => {
        const target = this.resolveObject(object);
        if (target instanceof PDFDict && getName(target, 'Type') === 'OCG') {
          this.declareOptionalContentGroup(target, ref);
        }
        return this.copyObject(target);
      });
    }
    if (object instanceof PDFArray) {
      return this.context.obj(
        object.asArray().map(item => this.copyObject(item)),
      );
    }
    if (object instanceof PDFDict || object instanceof PDFRawStream) {
      return this.copyDictOrStream(object);
    }
    assertParsed(object);
    return object;
  }

  private copyDictOrStream(
    object: PDFDict | PDFRawStream,
  ): PDFDict | PDFRawStream {
    const stripped =
      object instanceof PDFRawStream ? stripImageMetadata(object) : object;
    const dict = this.copyRenderingEntries(getOwnDict(stripped));
    if (hasNestedContent(object)) {
      dict.set(
        PDFName.Resources,
        this.copyResources(analyzeContent(object).resources),
      );
    }
    return stripped instanceof PDFRawStream
      ? PDFRawStream.of(dict, stripped.contents)
      : dict;
  }

  private copyPattern(pattern: PDFObject, pageTransform: Matrix): PDFRef {
    return this.registerOnce(`${pattern} ${pageTransform}`, () => {
      const copy = this.copyObject(this.resolveObject(pattern));
      if (copy instanceof PDFDict || copy instanceof PDFRawStream) {
        const dict = getOwnDict(copy);
        const matrix = composeMatrices(getMatrix(dict), pageTransform);
        dict.set(
          PDFName.of('Matrix'),
          this.context.obj(convertToPdfMatrix(matrix)),
        );
      }
      return copy;
    });
  }

  /** A reader shows every group that the catalog does not turn off. */
  private declareOptionalContentGroup(group: PDFDict, ref: PDFRef): void {
    const properties = ensureDict(this.output.catalog, 'OCProperties');
    const state = isGroupVisible(this.source.catalog, group) ? 'ON' : 'OFF';
    ensureArray(properties, 'OCGs').push(ref);
    ensureArray(ensureDict(properties, 'D'), state).push(ref);
  }
}
