import type { Request, Response } from 'express';

import type { operations } from '../api.generated.js';
import type { User } from '../models.js';

type OperationId = keyof operations;
type Parameters<Id extends OperationId> = operations[Id]['parameters'];
type Responses<Id extends OperationId> = operations[Id]['responses'];
type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

/** Set in `response.locals` for every operation that requires bearerAuth. */
export interface Caller {
  user: User;
  tokenHash: string;
}

/** The request of an operation in openapi.yaml, after validation. */
export type ApiRequest<Id extends OperationId> = Request<
  [NonNullable<Parameters<Id>['path']>] extends [never] ? object : Parameters<Id>['path'],
  unknown,
  JsonContent<operations[Id]['requestBody']>,
  [NonNullable<Parameters<Id>['query']>] extends [never]
    ? object
    : NonNullable<Parameters<Id>['query']>
>;

export type ApiResponse<Id extends OperationId> = Response<
  JsonContent<Responses<Id>[keyof Responses<Id>]>,
  Caller
>;
