import { useForm } from 'react-hook-form';
import { ASPECTS, SENSORS } from 'storyboard-core/camera/lens.js';
import { nameOf } from '../components/account/accountActions.js';
import { useAccount } from '../components/account/AccountProvider.js';
import AppText from '../components/AppText.js';
import ChoiceField from '../components/ChoiceField.js';
import LinkRow from '../components/LinkRow.js';
import StorageField from '../components/saving/StorageField.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { describePlan } from '../utilities/entitlement.js';
import { useEntitlement } from '../utilities/plan.js';
import { useSettings } from '../utilities/settings.js';

const SENSOR_OPTIONS = Object.entries(SENSORS).map(([value, { label }]) => ({ value, label }));
const UNIT_OPTIONS = [
    { value: 'metric', label: 'Metres' },
    { value: 'imperial', label: 'Feet and inches' },
];

export default function Settings({ navigation }) {
    const { control } = useForm({ defaultValues: useSettings.getState() });
    const { user } = useAccount();
    const entitlement = useEntitlement();
    const setting = (name) => ({ control, name, onChosen: (value) => useSettings.setState({ [name]: value }) });
    return (
        <ScreenFrame title="Settings" topLevel scrolls>
            <ChoiceField label="Units" options={UNIT_OPTIONS} {...setting('units')} />
            <AppText variant="heading">New projects start with</AppText>
            <StorageField label="Default storage" {...setting('storage')} />
            <ChoiceField label="Default sensor" options={SENSOR_OPTIONS} {...setting('sensor')} />
            <ChoiceField label="Default ratio" options={ASPECTS} {...setting('aspect')} />
            <AppText variant="heading">Account and storage</AppText>
            <LinkRow
                icon="account-circle-outline"
                label="Account"
                detail={user ? nameOf(user) : 'Not signed in'}
                onPress={() => navigation.navigate('Account')}
            />
            <LinkRow icon="nas" label="File host" onPress={() => navigation.navigate('FileHost')} />
            <LinkRow
                icon="star-outline"
                label="Subscription"
                detail={describePlan(entitlement)}
                onPress={entitlement.plan === 'lifetime' ? undefined : () => navigation.navigate('Paywall')}
            />
            <LinkRow
                icon="delete-restore"
                label="Recently deleted"
                detail="Projects are kept for 30 days"
                onPress={() => navigation.navigate('RecentlyDeleted')}
            />
        </ScreenFrame>
    );
}
