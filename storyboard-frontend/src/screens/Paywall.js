import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Columns from '../components/Columns.js';
import Icon from '../components/Icon.js';
import Notice from '../components/Notice.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { palette, shared } from '../styles/theme.js';
import { billing } from '../utilities/billing.js';
import { buyPlan, describePlan, restorePlan } from '../utilities/entitlement.js';
import { showError, showMessage, showingErrors } from '../utilities/messages.js';
import { useEntitlement, usePaywallRequest } from '../utilities/plan.js';

const REASONS = {
    addProject: 'The free tier holds one project.',
    addScene: 'The free tier holds three scenes.',
    editScenes: 'The free tier edits three scenes. The others can still be read, played and exported.',
};

const BENEFITS = ['Any number of projects', 'Every scene of the script', 'Boards with no watermark'];

export default function Paywall({ navigation, route }) {
    const [products, setProducts] = useState([]);
    const [asked, setAsked] = useState(null);
    const entitlement = useEntitlement();
    useEffect(() => {
        billing.getProducts().then(setProducts, showError);
        return () => usePaywallRequest.setState({}, true);
    }, []);

    const renews = (plan) => plan === 'annual' && entitlement.plan === 'annual';
    const carryOn = () => {
        const { onUnlocked } = usePaywallRequest.getState();
        navigation.goBack();
        showMessage('Everything is unlocked');
        return onUnlocked?.();
    };
    // One request at a time: a second tap would buy a second year.
    const ask = (request, answer) => ({
        busy: asked === request,
        disabled: asked !== null,
        onPress: showingErrors(async () => {
            setAsked(request);
            const isUnlocked = await answer().catch(showError);
            if (isUnlocked) return carryOn();
            setAsked(null);
            if (isUnlocked === false && request === 'restore') showMessage('There is no current purchase to restore');
        }),
    });

    return (
        <ScreenFrame title="Unlock everything" scrolls>
            <AppText variant="title">Board the whole film</AppText>
            {route.params?.reason && <AppText>{REASONS[route.params.reason]}</AppText>}
            <View style={styles.benefits}>
                {BENEFITS.map((benefit) => (
                    <View key={benefit} style={shared.row}>
                        <Icon name="check-circle" color={palette.crimson} />
                        <AppText style={shared.fill}>{benefit}</AppText>
                    </View>
                ))}
            </View>
            <Notice message="No money is taken in this build." />
            <Columns>
                {products.map(({ plan, title, terms }) => (
                    <View key={plan} style={[shared.card, styles.product]}>
                        <AppText variant="heading">{title}</AppText>
                        <AppText color={palette.slate}>
                            {renews(plan) ? `Your plan: ${describePlan(entitlement)}` : terms}
                        </AppText>
                        <Button
                            label={renews(plan) ? `Renew ${plan}` : `Choose ${plan}`}
                            {...ask(plan, () => buyPlan(plan))}
                        />
                    </View>
                ))}
            </Columns>
            <Button look="link" label="Restore purchases" {...ask('restore', restorePlan)} />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    benefits: { gap: 8 },
    product: { padding: 16, gap: 8 },
});
