import { z } from 'zod';

// What people type about accounts and sharing. The app's forms and the server check it with the same rules.
const shortText = z.string().trim().max(200, 'Use at most 200 characters');

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email('Enter an email address').max(254));
export const guestNameSchema = shortText.min(1, 'Enter your name');
export const shareLabelSchema = shortText;
export const shareRoleSchema = z.enum(['view', 'edit']);

export const webAddressSchema = z
    .string()
    .trim()
    .max(1000, 'Use at most 1,000 characters')
    .regex(/^https?:\/\/[^\s/?#]+[^\s?#]*$/i, 'Enter an address that starts with https:// or http://')
    .refine((address) => !/^\w+:\/\/[^/]*@/.test(address), 'Leave the user name and password out of the address')
    .pipe(z.url('Enter an address that starts with https:// or http://'))
    .transform((address) => address.replace(/\/+$/, ''));

export const fileHostSchema = z.object({
    url: webAddressSchema,
    username: shortText.min(1, 'Enter the user name'),
    password: z.string().min(1, 'Enter the password').max(1000, 'Use at most 1,000 characters'),
});

const INVITATION_LINK = /(https?:\/\/\S+?)\/invite\/([\w-]+)/;

/** The link may be pasted with the message that it came in. */
export const invitationLinkSchema = z
    .string()
    .max(2000, 'Paste only the link')
    .regex(INVITATION_LINK, 'Paste the whole link that you were sent')
    .transform((text) => ({ server: INVITATION_LINK.exec(text)[1], invitation: INVITATION_LINK.exec(text)[2] }));
