import pino from 'pino';

// Drivers attach the whole query or request to their errors, secrets included.
const withoutAttachments = ({ message, code, stack }) => ({ message, code, stack });

export const createLog = (level) => pino({ level, serializers: { err: withoutAttachments } }, process.stderr);
