import {
  PDFArray,
  PDFContext,
  PDFDict,
  PDFHexString,
  PDFObjectStreamParser,
  PDFRawStream,
  PDFString,
  typedArrayFor,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { getName } from '../objects';

function convertStringsToHex(object: PDFObject): PDFObject {
  if (object instanceof PDFString) {
    return PDFHexString.fromBytes(typedArrayFor(object.asString()));
  }
  if (object instanceof PDFRawStream) {
    convertStringsToHex(object.dict);
  } else if (object instanceof PDFDict) {
    object
      .entries()
      .forEach(([key, value]) => object.set(key, convertStringsToHex(value)));
  } else if (object instanceof PDFArray) {
    object
      .asArray()
      .forEach((item, index) => object.set(index, convertStringsToHex(item)));
  }
  return object;
}

/**
 * pdf-lib stores a decrypted literal string without escaping it, so a backslash
 * or parenthesis in it corrupts the value and any file that it is written to.
 * Strings inside object streams are not decrypted one by one and are intact.
 */
export async function repairDecryptedStrings(
  context: PDFContext,
): Promise<void> {
  const objects = context.enumerateIndirectObjects();
  const intactObjects = PDFContext.create();
  for (const [, object] of objects) {
    if (
      object instanceof PDFRawStream &&
      getName(object.dict, 'Type') === 'ObjStm'
    ) {
      await PDFObjectStreamParser.forStream(
        object.clone(intactObjects),
      ).parseIntoContext();
    }
  }
  for (const [ref, object] of objects) {
    const intactObject = intactObjects.lookup(ref);
    // An incremental update can replace an object of an object stream.
    if (!intactObject || intactObject.toString() !== object.toString()) {
      context.assign(ref, convertStringsToHex(object));
    }
  }
}
