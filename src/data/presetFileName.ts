import type { FileNameRule, Preset } from '@/types/preset';
import { sanitizeBaseName } from '@/utils/fileName';
import { removeAccents } from '@/utils/removeAccents';

const NAME_TOKEN = '{name}';
const SEPARATORS = ['_', '-'];
const DEFAULT_MAX_LENGTH = 100;
/** Room for the suffix of a split export, such as `_part12`. */
const SUFFIX_LENGTH = 7;

function isAccepted(name: string, rule: FileNameRule | null): boolean {
  return (
    rule === null ||
    (name.length <= (rule.maxLength ?? Infinity) &&
      !new RegExp(rule.rejectedCharacters, 'u').test(name))
  );
}

function listAsciiWords(name: string): string[] {
  return removeAccents(sanitizeBaseName(name)).match(/[A-Za-z0-9]+/g) ?? [];
}

/** Every portal accepts ASCII letters and digits, so only the separator depends on `rule`. */
function joinWords(words: string[], rule: FileNameRule | null): string {
  const separator = SEPARATORS.find(text => isAccepted(text, rule)) ?? '';
  const maxLength = (rule?.maxLength ?? DEFAULT_MAX_LENGTH) - SUFFIX_LENGTH;
  return words.join(separator).slice(0, maxLength);
}

/** Returns a name, without an extension, that the portal of `preset` accepts. */
export function createPresetFileName(
  { fileNamePattern, fileNameRule }: Preset,
  projectName: string,
): string {
  const nameWords = listAsciiWords(projectName);
  const repeatedWords = new Set(nameWords.map(word => word.toLowerCase()));
  const words = fileNamePattern
    .split(' ')
    .filter(word => !repeatedWords.has(word.toLowerCase()))
    .flatMap(word => (word === NAME_TOKEN ? nameWords : word));
  return joinWords(words, fileNameRule);
}

/** Returns a replacement for `typedName`, or null when the portal accepts it as it is. */
export function suggestFileName(
  preset: Preset,
  typedName: string,
): string | null {
  if (isAccepted(sanitizeBaseName(typedName), preset.fileNameRule)) {
    return null;
  }
  return (
    joinWords(listAsciiWords(typedName), preset.fileNameRule) ||
    createPresetFileName(preset, typedName)
  );
}
