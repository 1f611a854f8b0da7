import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Lang, parse, type SgNode } from '@ast-grep/napi';

import { MODULE_DIRECTORY, readSourceFiles, type SourceExtension } from './project';

/** Returns the method names and string literals in the exports that match `exportPattern`. */
function listNativeNames(root: SgNode, exportPattern: string): string[] {
  const nodes = root.findAll({
    rule: {
      any: [
        { kind: 'property_identifier', inside: { kind: 'method_signature' } },
        { kind: 'string_fragment' },
      ],
      inside: { kind: 'export_statement', regex: exportPattern, stopBy: 'end' },
    },
  });
  // Every Expo module inherits addListener.
  return nodes.map((node) => node.text()).filter((name) => name !== 'addListener');
}

function checkNames(extension: SourceExtension, names: string[]): string[] {
  const files = readSourceFiles(extension);
  return names
    .filter((name) => !files.some(({ text }) => text.includes(`"${name}"`)))
    .map((name) => `index.ts uses "${name}", which no ${extension} file defines`);
}

/** Functions, events and the headless task are bound by name, which no compiler checks. */
export function checkModuleInterface(): string[] {
  const source = readFileSync(path.join(MODULE_DIRECTORY, 'index.ts'), 'utf8');
  const root = parse(Lang.TypeScript, source).root();
  const androidExports = 'AndroidDeviceModule|HEADLESS_TASK_KEY|requireDeviceModule';
  return [
    ...checkNames('.kt', listNativeNames(root, androidExports)),
    ...checkNames('.swift', listNativeNames(root, 'IosDeviceModule|requireDeviceModule')),
  ];
}
