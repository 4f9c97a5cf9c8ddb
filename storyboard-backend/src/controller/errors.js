import { ZodError } from 'zod';
import { Problem, problems } from '../service/problems.js';

function problemFor(error) {
    if (error instanceof Problem) return error;
    if (error instanceof ZodError) {
        const [{ path, message }] = error.issues;
        return problems.invalid(path.length ? `${path.join('.')}: ${message}` : message);
    }
    if (['ENOSPC', 'EDQUOT', 'SQLITE_FULL'].includes(error.code)) return problems.diskFull();
    // Express and its body parser mark the caller's faults with a status.
    if (error.status === 413) return problems.tooLarge('That is more than the server takes in one request.');
    if (error.status >= 400 && error.status < 500) return problems.invalid('The request could not be read.');
    return new Problem(500, 'server_error', 'Something went wrong on the server.');
}

export const answerErrors = (log) => (error, request, response, _next) => {
    const { status, code, message, details } = problemFor(error);
    // The route's pattern is logged rather than its address, which may hold an invitation.
    if (status >= 500) log.error({ err: error, method: request.method, route: request.route?.path }, message);
    if (response.headersSent) return response.destroy();
    if (details.retryAfter) response.set('Retry-After', String(details.retryAfter));
    response.status(status).json({ code, message, ...details });
};
