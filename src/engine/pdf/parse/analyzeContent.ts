import {
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import {
  getDict,
  getEntry,
  getName,
  getStreams,
  readStreamText,
} from '../objects';
import { scanContent, type ContentSummary } from './scanContent';

/** An object with content streams: a page, form XObject, tiling pattern or Type 3 font. */
type ContentOwner = PDFDict | PDFRawStream;

export interface Resource {
  category: string;
  name: PDFName;
  value: PDFObject;
}

interface ResourceSelection {
  resources: Resource[];
  /** Keys that the dictionary lacks. Readers look for them in the enclosing content's resources. */
  missingKeys: string[];
}

type ContentAnalysis = ContentSummary & ResourceSelection;

/** These replace the device colour spaces without being named. */
const IMPLICIT_KEYS = ['Gray', 'RGB', 'CMYK'].map(
  model => `ColorSpace/Default${model}`,
);

const analysisCache = new WeakMap<ContentOwner, ContentAnalysis>();

export function getOwnDict(object: PDFDict | PDFRawStream): PDFDict {
  return object instanceof PDFRawStream ? object.dict : object;
}

/** True for a form XObject, a tiling pattern or a Type 3 font. */
export function hasNestedContent(object: PDFDict | PDFRawStream): boolean {
  if (object instanceof PDFDict) {
    return getName(object, 'Subtype') === 'Type3';
  }
  return (
    getName(object.dict, 'Subtype') === 'Form' ||
    getEntry(object.dict, 'PatternType') !== undefined
  );
}

function listContentStreams(owner: ContentOwner): PDFRawStream[] {
  if (owner instanceof PDFRawStream) {
    return [owner];
  }
  if (!hasNestedContent(owner)) {
    return getStreams(owner, 'Contents');
  }
  return (getDict(owner, 'CharProcs')?.values() ?? [])
    .map(glyph => owner.context.lookup(glyph))
    .filter(glyph => glyph instanceof PDFRawStream);
}

function listInheritedKeys(resource: PDFObject | undefined): string[] {
  if (!(resource instanceof PDFDict || resource instanceof PDFRawStream)) {
    return [];
  }
  if (hasNestedContent(resource)) {
    return analyzeContent(resource).missingKeys;
  }
  const [softMaskGroup] = getStreams(
    getDict(getOwnDict(resource), 'SMask'),
    'G',
  );
  return softMaskGroup ? analyzeContent(softMaskGroup).missingKeys : [];
}

/** Selects the entries of `resourceDict` that `resourceKeys` name, and those that they inherit. */
export function selectResources(
  resourceDict: PDFDict | undefined,
  resourceKeys: string[],
): ResourceSelection {
  const selection: ResourceSelection = { resources: [], missingKeys: [] };
  const pendingKeys = new Set(resourceKeys);
  // The loop also visits the keys that it adds.
  for (const key of pendingKeys) {
    const [category, escapedName] = key.split('/');
    // PDFName.of decodes only upper-case escapes.
    const name = PDFName.of(
      escapedName.replace(/#[\da-f]{2}/gi, code => code.toUpperCase()),
    );
    const entries = getDict(resourceDict, category);
    const value = entries?.get(name);
    if (entries && value) {
      selection.resources.push({ category, name, value });
      listInheritedKeys(entries.lookup(name)).forEach(inheritedKey =>
        pendingKeys.add(inheritedKey),
      );
    } else {
      selection.missingKeys.push(key);
    }
  }
  return selection;
}

/** Finds the resources that the content of `owner` uses. Each owner is decoded once. */
export function analyzeContent(owner: ContentOwner): ContentAnalysis {
  const cachedAnalysis = analysisCache.get(owner);
  if (cachedAnalysis) {
    return cachedAnalysis;
  }
  const summary = scanContent(
    listContentStreams(owner).map(readStreamText).join('\n'),
  );
  // The provisional entry ends the recursion of content that names itself.
  analysisCache.set(owner, { ...summary, resources: [], missingKeys: [] });
  const analysis = {
    ...summary,
    ...selectResources(getDict(getOwnDict(owner), 'Resources'), [
      ...summary.resourceKeys,
      ...IMPLICIT_KEYS,
    ]),
  };
  analysisCache.set(owner, analysis);
  return analysis;
}
