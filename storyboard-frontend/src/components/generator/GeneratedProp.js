import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { generatedAsset } from 'storyboard-core/project/generation.js';
import { formatLength } from 'storyboard-core/project/units.js';
import useSWRImmutable from 'swr/immutable';
import { downloadGenerated } from '../../api/generations.js';
import { shared } from '../../styles/theme.js';
import { showMessage, showingErrors } from '../../utilities/messages.js';
import { useEdit, useProject, useSession } from '../../utilities/projectHooks.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';
import Busy from '../Busy.js';
import Button from '../Button.js';
import ModelPreview from '../models/ModelPreview.js';
import Notice from '../Notice.js';

/** A finished job's preview, and the button that keeps it. */
export default function GeneratedProp({ job }) {
    const { assetId, name, size, ignored } = job;
    const navigation = useNavigation();
    const session = useSession();
    const edit = useEdit();
    const units = useSettings((settings) => settings.units);
    const isKept = useProject((parts) => Boolean(parts.index[assetId]));
    const { data: bytes, error, mutate } = useSWRImmutable(['generated', assetId], () => downloadGenerated(job));

    const keep = showingErrors(async () => {
        const asset = generatedAsset(job, await session.putAsset(bytes), bytes.length);
        if (!edit(`Add ${name} to the library`, (tx) => tx.put(asset))) return;
        showMessage(`${name} is in the library`);
        navigation.goBack();
    });

    if (error) return <Notice warns message={error.message} action={{ label: 'Retry', onPress: () => mutate() }} />;
    if (!bytes) return <Busy label="Fetching the prop" />;
    return (
        <View style={shared.stack}>
            <ModelPreview
                label={`Preview of ${name}`}
                objects={[{ kind: 'model', assetId, asset: { id: assetId, size } }]}
                glb={bytes}
            />
            <View>
                <AppText variant="strong">{name}</AppText>
                <AppText variant="caption">{size.map((side) => formatLength(side, units)).join(' × ')}</AppText>
                {ignored.length > 0 && <AppText variant="caption">Left out: {ignored.join(', ')}</AppText>}
            </View>
            <Button label={isKept ? 'In the library' : 'Add to library'} disabled={isKept} onPress={keep} />
        </View>
    );
}
