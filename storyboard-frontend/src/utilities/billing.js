import AsyncStorage from '@react-native-async-storage/async-storage';
import { addYears } from 'date-fns/addYears';
import { max } from 'date-fns/max';
import { isEntitled } from 'storyboard-core/project/freeTier.js';

const PURCHASE_KEY = 'localStorePurchase';
const NO_PURCHASE = { plan: 'none', expiresAt: null };

const PRODUCTS = [
    { plan: 'annual', title: 'Annual', terms: 'Everything, for a year' },
    { plan: 'lifetime', title: 'Lifetime', terms: 'Everything, for good, in one purchase' },
];

async function getEntitlement() {
    const purchase = JSON.parse(await AsyncStorage.getItem(PURCHASE_KEY));
    return purchase && { ...purchase, verifiedAt: new Date().toISOString() };
}

/**
 * The Billing interface, in its local version: AsyncStorage plays the store and no money is taken.
 * Each call but getProducts resolves to an entitlement, to null if the store has none to give
 * (a cancelled purchase, say), or rejects if the store refuses or cannot be reached.
 */
export const billing = {
    getProducts: async () => PRODUCTS,
    getEntitlement,
    restore: getEntitlement,
    async purchase(plan) {
        const owned = (await getEntitlement()) ?? NO_PURCHASE;
        if (owned.plan === 'lifetime') return owned;
        const start = max([new Date(), ...(isEntitled(owned) ? [owned.expiresAt] : [])]);
        const expiresAt = plan === 'annual' ? addYears(start, 1).toISOString() : null;
        await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify({ plan, expiresAt }));
        return getEntitlement();
    },
};
