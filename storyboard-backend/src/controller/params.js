import { z } from 'zod';
import { problems } from '../service/problems.js';

export const projectIdSchema = z.guid().toLowerCase();

export function projectIdOf(request) {
    const { data } = projectIdSchema.safeParse(request.params.projectId);
    if (!data) throw problems.invalid('A project’s id is a UUID.');
    return data;
}
