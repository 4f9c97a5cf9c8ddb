import { webAddressSchema } from 'storyboard-core/project/accountFields.js';
import { z } from 'zod';

const LINK = /(https?:\/\/\S+)\/invite\/([\w-]+)/i;

/** Takes a link, or a message with one in it, and gives the Accept screen's params. */
export const invitationLinkSchema = z
    .string()
    .regex(LINK, 'Paste the whole link that you were sent')
    .transform((text) => {
        const [, server, invitation] = LINK.exec(text);
        return { server, invitation };
    });

export const appLinkTo = ({ server, invitation }) =>
    `storyboard://invite/${invitation}?server=${encodeURIComponent(server)}`;

/** A link can say anything, so the server that it names is checked like a typed one. */
export const serverNamedBy = (params) => webAddressSchema.safeParse(params?.server).data;

export const isOnlyForThisComputer = (link) => /^https?:\/\/(localhost|127\.|\[::1\])/.test(link);
