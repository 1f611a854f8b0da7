import { STATUS_CODES } from 'node:http';
/** An error that reaches the client as a problem document, with `message` as its detail. */
export class ApiError extends Error {
    status;
    code;
    constructor(status, code, detail, options) {
        super(detail, options);
        this.status = status;
        this.code = code;
    }
}
const CODE_BY_STATUS = {
    401: 'unauthenticated',
    403: 'forbidden',
    404: 'notFound',
    413: 'payloadTooLarge',
};
/** Matches the 4xx errors of Express, its body parser and the OpenAPI validator. */
function isClientError(error) {
    return error instanceof Error && 'status' in error && Number(error.status) < 500;
}
function toApiError(error) {
    if (error instanceof ApiError) {
        return error;
    }
    if (isClientError(error)) {
        const code = CODE_BY_STATUS[error.status] ?? 'invalidRequest';
        return new ApiError(error.status, code, error.message);
    }
    return new ApiError(500, 'internalError', 'The server could not handle the request');
}
export function createProblemHandler(logger) {
    return (error, _request, response, next) => {
        if (response.headersSent) {
            next(error);
            return;
        }
        const { status, code, message } = toApiError(error);
        // A 4xx error is not logged, because a parser's message can quote the request body.
        if (status >= 500) {
            logger.error({ err: error }, 'Request failed');
        }
        const problem = {
            type: 'about:blank',
            title: STATUS_CODES[status] ?? 'Error',
            status,
            code,
            detail: message,
        };
        response.status(status).type('application/problem+json').send(JSON.stringify(problem));
    };
}
