import { expect, it } from 'vitest';

import { OPERATIONS } from './support/openapi.js';

function listNestedObjects(node) {
  return node instanceof Object ? [node, ...Object.values(node).flatMap(listNestedObjects)] : [];
}

const INPUT_SCHEMAS = OPERATIONS.flatMap(({ operationId, parameters, requestBody }) =>
  listNestedObjects([parameters, requestBody]).map((schema) => ({ ...schema, operationId })),
);

it('limits every string that a request can carry', () => {
  // The validator's fileUploader limits a binary string.
  const strings = INPUT_SCHEMAS.filter(
    ({ type, format }) => type === 'string' && format !== 'binary',
  );
  expect(strings).not.toEqual([]);
  expect(strings.filter((schema) => !schema.maxLength && !schema.enum)).toEqual([]);
});

it('limits every array that a request can carry', () => {
  const arrays = INPUT_SCHEMAS.filter(({ type }) => type === 'array');
  expect(arrays).not.toEqual([]);
  expect(arrays.filter(({ maxItems }) => !maxItems)).toEqual([]);
});

it('limits every list and page that a response returns', () => {
  const lists = OPERATIONS.map(({ operationId, responses }) => {
    const schema = responses[200]?.content['application/json']?.schema;
    return { ...(schema?.properties?.items ?? schema), operationId };
  }).filter(({ type }) => type === 'array');
  expect(lists).not.toEqual([]);
  expect(lists.filter(({ maxItems }) => !maxItems)).toEqual([]);
});
