export interface ContentSummary {
  /** The resources that operators name, as `category/name`: for example `Font/F1`. */
  resourceKeys: Set<string>;
  /** `Q` operators that have no earlier `q`. */
  unmatchedRestoreCount: number;
  /** `q` operators that have no later `Q`. */
  unmatchedSaveCount: number;
}

const CATEGORY_BY_OPERATOR: Record<string, string> = {
  Tf: 'Font',
  Do: 'XObject',
  gs: 'ExtGState',
  sh: 'Shading',
  cs: 'ColorSpace',
  CS: 'ColorSpace',
  scn: 'Pattern',
  SCN: 'Pattern',
  BDC: 'Properties',
  DP: 'Properties',
};

/** In an inline image's dictionary, a colour space name follows one of these. */
const INLINE_COLOR_SPACE_PREFIXES = ['/CS', '/ColorSpace', '/I', '/Indexed'];

// A string's start, a comment, a name or an operator of interest. The regular
// expression engine skips everything else, which is most of a stream.
const TOKEN =
  /\(|%[^\r\n]*|\/[^\0\t\n\f\r ()<>[\]{}/%]*|(?<![A-Za-z])(?:Tf|Do|gs|sh|cs|CS|scn|SCN|BDC|BMC|DP|ID|q|Q)(?![A-Za-z])/g;

// Image data can contain `EI`, so the operator must be followed by plain text.
const INLINE_IMAGE_END =
  /(?<![!-=?-~])EI(?=$|[\t\n\r ](?:[\t\n\r -~]{5}|[\0\t\n\r -~]{0,4}$))/g;

/** The markers of a JPEG's APP1 to APP13, APP15 and comment segments. */
const JPEG_METADATA = /\xff[\xe1-\xed\xef\xfe]/;
const JPEG_START = /^\s*\xff\xd8/;

function findStringEnd(content: string, startIndex: number): number {
  let depth = 1;
  for (let index = startIndex; index < content.length; index++) {
    const character = content[index];
    if (character === '\\') {
      index++;
    } else if (character === '(') {
      depth++;
    } else if (character === ')' && --depth === 0) {
      return index + 1;
    }
  }
  throw new SyntaxError(`The string at offset ${startIndex} is unterminated`);
}

function findInlineImageEnd(content: string, startIndex: number): number {
  INLINE_IMAGE_END.lastIndex = startIndex;
  if (!INLINE_IMAGE_END.test(content)) {
    throw new SyntaxError(`The inline image at offset ${startIndex} has no EI`);
  }
  return INLINE_IMAGE_END.lastIndex;
}

/** Content is copied unchanged, so an inline JPEG cannot be stripped, or inspected inside another filter. */
function assertNoInlineMetadata(dictionary: string, data: string): void {
  if (
    dictionary.includes('/DCT') &&
    (!JPEG_START.test(data) || JPEG_METADATA.test(data))
  ) {
    throw new Error('An inline JPEG may contain metadata');
  }
}

/** Scans a decoded content stream. Names inside strings, comments and image data do not count. */
export function scanContent(content: string): ContentSummary {
  const resourceKeys = new Set<string>();
  let depth = 0;
  let unmatchedRestoreCount = 0;
  let lastName = '';

  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(content); match; match = TOKEN.exec(content)) {
    const token = match[0];
    if (token === '(') {
      TOKEN.lastIndex = findStringEnd(content, TOKEN.lastIndex);
    } else if (token === 'ID') {
      const dataIndex = TOKEN.lastIndex;
      TOKEN.lastIndex = findInlineImageEnd(content, dataIndex);
      assertNoInlineMetadata(
        content.slice(content.lastIndexOf('BI', dataIndex), dataIndex),
        content.slice(dataIndex, TOKEN.lastIndex),
      );
    } else if (token === 'q') {
      depth++;
    } else if (token === 'Q' && depth > 0) {
      depth--;
    } else if (token === 'Q') {
      unmatchedRestoreCount++;
    } else if (token === 'BMC') {
      // Its operand is a tag, which a later `scn` must not take for a pattern.
      lastName = '';
    } else if (token.startsWith('/')) {
      if (INLINE_COLOR_SPACE_PREFIXES.includes(lastName)) {
        resourceKeys.add(`ColorSpace${token}`);
      }
      lastName = token;
    } else if (lastName && token in CATEGORY_BY_OPERATOR) {
      resourceKeys.add(CATEGORY_BY_OPERATOR[token] + lastName);
      lastName = '';
    }
  }
  return { resourceKeys, unmatchedRestoreCount, unmatchedSaveCount: depth };
}
