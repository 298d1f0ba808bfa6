import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFInvalidObject,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';

// pdf-lib's typed lookups throw on an entry of the wrong type. PDF readers
// treat such an entry as absent, and so do these getters.

type OptionalDict = PDFDict | undefined;

const DECODE_CHUNK_BYTES = 8192;
const MAX_DECODED_BYTES = 30_000_000;
const UTF8_BYTE_ORDER_MARK = '\xef\xbb\xbf';

/** A PDF reader may still show an object that pdf-lib cannot parse, so it does not count as absent. */
export function assertParsed(object: PDFObject | undefined): void {
  if (object instanceof PDFInvalidObject) {
    throw new SyntaxError('A referenced object cannot be parsed');
  }
}

export function getEntry(
  dict: OptionalDict,
  key: string,
): PDFObject | undefined {
  const entry = dict?.lookup(PDFName.of(key));
  assertParsed(entry);
  return entry;
}

export function getDict(dict: OptionalDict, key: string): OptionalDict {
  const entry = getEntry(dict, key);
  return entry instanceof PDFDict ? entry : undefined;
}

export function getNumber(dict: OptionalDict, key: string): number | undefined {
  const entry = getEntry(dict, key);
  return entry instanceof PDFNumber ? entry.asNumber() : undefined;
}

/** Returns the name without its slash, in the escaped form that `PDFName.of` accepts. */
export function getNameKey(name: PDFName): string {
  return name.asString().slice(1);
}

export function getName(dict: OptionalDict, key: string): string | undefined {
  const entry = getEntry(dict, key);
  return entry instanceof PDFName ? getNameKey(entry) : undefined;
}

export function decodeText(object: PDFObject | undefined): string | undefined {
  if (!(object instanceof PDFString || object instanceof PDFHexString)) {
    return undefined;
  }
  // pdf-lib does not recognise the UTF-8 strings of PDF 2.0.
  const text = object.decodeText();
  return text.startsWith(UTF8_BYTE_ORDER_MARK)
    ? new TextDecoder().decode(object.asBytes())
    : text;
}

export function getText(dict: OptionalDict, key: string): string | undefined {
  return decodeText(getEntry(dict, key));
}

/** Resolves the items of an array. Any other object counts as an array of one. */
export function listItems(object: PDFObject | undefined): PDFObject[] {
  if (object instanceof PDFArray) {
    const items = object
      .asArray()
      .flatMap((_item, index) => object.lookup(index) ?? []);
    items.forEach(assertParsed);
    return items;
  }
  return object ? [object] : [];
}

export function getItems(dict: OptionalDict, key: string): PDFObject[] {
  return listItems(getEntry(dict, key));
}

export function listNumbers(object: PDFObject | undefined): number[] {
  return listItems(object)
    .filter(item => item instanceof PDFNumber)
    .map(item => item.asNumber());
}

export function getNumbers(dict: OptionalDict, key: string): number[] {
  return listNumbers(getEntry(dict, key));
}

export function getStreams(dict: OptionalDict, key: string): PDFRawStream[] {
  return getItems(dict, key).filter(item => item instanceof PDFRawStream);
}

/** Lists `dict` and its chain of /Parent dictionaries, nearest first. */
export function listAncestors(dict: PDFDict): PDFDict[] {
  const ancestors: PDFDict[] = [];
  let node: OptionalDict = dict;
  while (node && !ancestors.includes(node)) {
    ancestors.push(node);
    node = getDict(node, 'Parent');
  }
  return ancestors;
}

/** Returns a shallow copy of `dict` in which each of `keys` has its inherited value. */
export function inheritEntries(dict: PDFDict, keys: string[]): PDFDict {
  const ancestors = listAncestors(dict);
  const merged = dict.clone();
  for (const key of keys.map(PDFName.of)) {
    const value = ancestors.find(node => node.has(key))?.get(key);
    if (value) {
      merged.set(key, value);
    }
  }
  return merged;
}

/** Maps each byte to the character with the same code. */
export function decodeLatin1(bytes: Uint8Array | Uint8ClampedArray): string {
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + DECODE_CHUNK_BYTES);
    // Spreading the chunk would run an iterator for every byte.
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk));
  }
  return chunks.join('');
}

/** Returns the decoded stream as Latin-1. Throws when it is corrupt or oversized. */
export function readStreamText(stream: PDFRawStream): string {
  if (stream.contents.length === 0) {
    return '';
  }
  const hasPredictor = getItems(stream.dict, 'DecodeParms').some(
    item => item instanceof PDFDict && (getNumber(item, 'Predictor') ?? 1) > 1,
  );
  if (hasPredictor) {
    throw new Error('pdf-lib cannot decode a stream that has a /Predictor');
  }
  const decoder = decodePDFRawStream(stream);
  const chunks: string[] = [];
  while (chunks.length * DECODE_CHUNK_BYTES <= MAX_DECODED_BYTES) {
    const chunk = decoder.getBytes(DECODE_CHUNK_BYTES);
    if (chunk.length === 0) {
      return chunks.join('');
    }
    chunks.push(decodeLatin1(chunk));
  }
  throw new RangeError(`A decoded stream exceeds ${MAX_DECODED_BYTES} bytes`);
}
