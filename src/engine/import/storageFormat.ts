export const FORMAT_HEADER_BYTES = 12;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const HEIF_BRAND_OFFSET = 4;
const HEIF_BRANDS = ['ftypheic', 'ftypheix', 'ftypmif1'];

/**
 * Camera formats are opaque and are stored as JPEG. Any other format may have
 * transparency, which a JPEG encoder turns black. The file's bytes decide,
 * because pickers report wrong types and extensions.
 */
export function selectStorageFormat(header: Uint8Array): 'jpeg' | 'png' {
  const text = String.fromCharCode(...header);
  const isCameraFormat =
    text.startsWith(JPEG_SIGNATURE) ||
    HEIF_BRANDS.some(brand => text.startsWith(brand, HEIF_BRAND_OFFSET));
  return isCameraFormat ? 'jpeg' : 'png';
}
