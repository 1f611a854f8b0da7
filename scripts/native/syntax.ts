import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { readSourceFiles, type SourceExtension } from './project';

function isSyntaxError(node: SgNode): boolean {
  // The parser recovers from a missing token by inserting an empty node.
  const isMissingToken = node.text() === '';
  // The Kotlin grammar accepts a line break in any string, and the compiler only in a raw one.
  const isUnterminatedString = node.kind() === 'string_literal' && /^"(?!"").*\n/.test(node.text());
  return node.kind() === 'ERROR' || isMissingToken || isUnterminatedString;
}

function findSyntaxErrors(node: SgNode): SgNode[] {
  return isSyntaxError(node) ? [node] : node.children().flatMap(findSyntaxErrors);
}

function checkLanguage(language: string, extension: SourceExtension): string[] {
  return readSourceFiles(extension).flatMap(({ name, text }) =>
    findSyntaxErrors(parse(language, text).root()).map(
      (node) => `Syntax error at ${name}:${node.range().start.line + 1}`,
    ),
  );
}

/** Only parses: it resolves no name and checks no type. */
export function checkSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return [...checkLanguage('kotlin', '.kt'), ...checkLanguage('swift', '.swift')];
}
