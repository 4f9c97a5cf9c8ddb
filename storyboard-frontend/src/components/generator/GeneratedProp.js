import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { generatedAsset } from 'storyboard-core/project/generation.js';
import { formatLength } from 'storyboard-core/project/units.js';
import useSWRImmutable from 'swr/immutable';
import { downloadGenerated } from '../../api/generations.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import { showMessage, showingErrors } from '../../utilities/messages.js';
import { SessionContext, useEdit, useProject, useSession } from '../../utilities/projectHooks.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';
import Busy from '../Busy.js';
import Button from '../Button.js';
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
    // The preview reads the download, so that nothing enters the project until it is wanted.
    const download = useMemo(() => ({ readAsset: async () => bytes }), [bytes]);

    const keep = showingErrors(async () => {
        const asset = generatedAsset(job, await session.putAsset(bytes), bytes.length);
        if (!edit(`Add ${name} to the library`, (tx) => tx.put(asset))) return;
        showMessage(`${name} is in the library`);
        navigation.goBack();
    });

    if (error) return <Notice warns message={error.message} action={{ label: 'Retry', onPress: () => mutate() }} />;
    if (!bytes) return <Busy label="Fetching the prop" />;
    return (
        <View style={[shared.card, shared.stack, styles.card]}>
            <View role="img" aria-label={`Preview of ${name}`} style={styles.preview}>
                <SessionContext value={download}>
                    <CataloguePicture
                        objects={[{ kind: 'model', assetId, asset: { id: assetId, size } }]}
                        width={720}
                        ratio={3 / 2}
                        style={shared.fill}
                    />
                </SessionContext>
            </View>
            <View>
                <AppText variant="strong">{name}</AppText>
                <AppText variant="caption">{size.map((side) => formatLength(side, units)).join(' × ')}</AppText>
                {ignored.length > 0 && <AppText variant="caption">Left out: {ignored.join(', ')}</AppText>}
            </View>
            <Button label={isKept ? 'In the library' : 'Add to library'} disabled={isKept} onPress={keep} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: 12 },
    preview: { aspectRatio: 3 / 2, borderRadius: 10, overflow: 'hidden' },
});
