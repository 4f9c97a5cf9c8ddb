import { isEntitled } from 'storyboard-core/project/freeTier.js';
import { billing } from '../../src/utilities/billing.js';
import { buyPlan, describePlan, refreshPlan, restorePlan } from '../../src/utilities/entitlement.js';
import { useEntitlement } from '../../src/utilities/plan.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

test('a cancelled or refused purchase changes nothing', async () => {
    jest.spyOn(billing, 'purchase').mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('card declined'));
    expect(await buyPlan('annual')).toBe(false);
    await expect(buyPlan('annual')).rejects.toThrow('card declined. Your plan is unchanged.');
    expect(useEntitlement.getState().plan).toBe('none');
});

test('a year is bought, outlasts an unreachable store, is restored, and lapses', async () => {
    expect(await buyPlan('annual')).toBe(true);
    const bought = useEntitlement.getState();
    expect([isEntitled(bought, Date.now() + 0.99 * YEAR_MS), isEntitled(bought, Date.now() + 1.01 * YEAR_MS)]).toEqual([
        true,
        false,
    ]);

    jest.spyOn(billing, 'getEntitlement').mockRejectedValueOnce(new Error('offline'));
    await refreshPlan();
    expect(useEntitlement.getState()).toEqual(bought);

    useEntitlement.setState({ plan: 'none', expiresAt: null });
    expect(await restorePlan()).toBe(true);
    expect(useEntitlement.getState().expiresAt).toBe(bought.expiresAt);
    expect(describePlan({ plan: 'annual', expiresAt: '2020-03-04T12:00:00Z' })).toMatch(
        /^Annual, lapsed on \d Mar 2020/,
    );
});
