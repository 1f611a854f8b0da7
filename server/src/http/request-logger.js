import { pinoHttp } from 'pino-http';
/** Logs method, path, status and duration. Headers, query strings and bodies are never logged. */
export function createRequestLogger(logger) {
    return pinoHttp({
        logger,
        wrapSerializers: false,
        serializers: {
            req: (request) => ({ method: request.method, path: request.path }),
            res: (response) => ({ status: response.statusCode }),
        },
    });
}
