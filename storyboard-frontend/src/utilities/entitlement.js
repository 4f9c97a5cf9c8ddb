import { format } from 'date-fns/format';
import { isEntitled } from 'storyboard-core/project/freeTier.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { billing } from './billing.js';
import { useEntitlement } from './plan.js';

/** Keeps the store's answer, if it gave one. True if it entitles the person. */
async function verify(answer) {
    const entitlement = await answer.catch((error) => {
        throw new Refusal(`The store did not complete this: ${error.message}. Your plan is unchanged.`);
    });
    if (entitlement) useEntitlement.setState(entitlement);
    return Boolean(entitlement) && isEntitled(entitlement);
}

export const buyPlan = (plan) => verify(billing.purchase(plan));
export const restorePlan = () => verify(billing.restore());

// An unreachable store leaves the last verified entitlement in force.
export const refreshPlan = () => verify(billing.getEntitlement()).catch(() => false);

export function describePlan(entitlement) {
    if (entitlement.plan === 'lifetime') return 'Lifetime';
    if (entitlement.plan === 'none') return 'Free: one project, three scenes, watermarked exports';
    const day = format(new Date(entitlement.expiresAt), 'd MMM yyyy');
    return isEntitled(entitlement) ? `Annual, until ${day}` : `Annual, lapsed on ${day}. Exports are watermarked.`;
}
