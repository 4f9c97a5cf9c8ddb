import { Router } from 'express';
import { guestNameSchema, shareLabelSchema, shareRoleSchema } from 'storyboard-core/project/accountFields.js';
import { z } from 'zod';
import { projectIdOf } from './params.js';

const roleSchema = z.object({ role: shareRoleSchema });
const inviteSchema = roleSchema.extend({ label: shareLabelSchema.default('') });
const invitationSchema = z.object({
    invitation: z.string().min(1).max(200),
    guest: z.object({ name: guestNameSchema, key: z.string().min(32).max(200) }).optional(),
});

const SHARES = '/projects/:projectId/shares';

export function shareRoutes({ settings, services: { shares }, guards: { anyone, signedIn, smallBody } }) {
    const addressOf = (request) => settings.PUBLIC_URL?.replace(/\/$/, '') ?? `${request.protocol}://${request.host}`;
    return Router()
        .get(SHARES, signedIn, async (request, response) => {
            response.json({ shares: await shares.list(request.user, projectIdOf(request)) });
        })
        .post(SHARES, signedIn, smallBody, async (request, response) => {
            const share = await shares.invite(request.user, projectIdOf(request), inviteSchema.parse(request.body));
            response.status(201).json({ ...share, link: `${addressOf(request)}/invite/${share.invitation}` });
        })
        .patch(`${SHARES}/:shareId`, signedIn, smallBody, async (request, response) => {
            const { role } = roleSchema.parse(request.body);
            await shares.setRole(request.user, projectIdOf(request), request.params.shareId, role);
            response.sendStatus(204);
        })
        .delete(`${SHARES}/:shareId`, signedIn, async (request, response) => {
            await shares.revoke(request.user, projectIdOf(request), request.params.shareId);
            response.sendStatus(204);
        })
        .post('/invitations/preview', anyone, smallBody, async ({ user, body }, response) => {
            response.json(await shares.preview(user, invitationSchema.parse(body).invitation));
        })
        .post('/invitations/accept', anyone, smallBody, async ({ user, body }, response) => {
            response.json(await shares.accept(user, invitationSchema.parse(body)));
        });
}
