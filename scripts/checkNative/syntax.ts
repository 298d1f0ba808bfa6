import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readText, type Checks } from './check';

const SOURCE_DIRECTORIES = ['modules', 'android/app/src', 'ios/Dokufit'];

registerDynamicLanguage({ kotlin, swift });

function listSourceFiles(extension: string): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(name => name.endsWith(extension))
      .map(name => `${directory}/${name}`),
  );
}

/** The parser recovers with an ERROR node, or by inserting the missing token as an empty leaf. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

function checkSyntax(language: string, extension: string): string {
  const paths = listSourceFiles(extension);
  assert(paths.length > 0, `No ${extension} file was found`);
  const errorLocations = paths.flatMap(path =>
    listErrorNodes(parse(language, readText(path)).root()).map(
      node => `${path}:${node.range().start.line + 1}`,
    ),
  );
  assert.deepEqual(errorLocations, []);
  return `${paths.length} files, syntax only`;
}

export const SYNTAX_CHECKS: Checks = {
  'Swift parses': () => checkSyntax('swift', '.swift'),
  'Kotlin parses': () => checkSyntax('kotlin', '.kt'),
};
