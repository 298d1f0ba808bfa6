/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionPageSize(regionCode: string): 'A4' | 'Letter' {
  return LETTER_REGIONS.includes(regionCode) ? 'Letter' : 'A4';
}
