import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { OPENAPI_PATH } from '../../src/http/validator.js';

const document = parse(readFileSync(OPENAPI_PATH, 'utf8'));

/** Returns a copy of `node` with each `$ref` replaced by its target. */
function resolveReferences(node) {
  return JSON.parse(JSON.stringify(node), (_key, value) => {
    const keys = value?.$ref?.split('/').slice(1);
    return keys ? resolveReferences(keys.reduce((parent, key) => parent[key], document)) : value;
  });
}

/** Every operation of openapi.yaml, with its `method`, `path` and all of its `parameters`. */
export const OPERATIONS = Object.entries(resolveReferences(document.paths)).flatMap(
  ([path, { parameters: pathParameters = [], ...operations }]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      parameters: [...pathParameters, ...(operation.parameters ?? [])],
    })),
);
