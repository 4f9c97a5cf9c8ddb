import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import { SessionContext } from '../../utilities/projectHooks.js';

const RATIO = 16 / 9;

/** A picture of `objects` whose model is read from `glb`, so that nothing enters the project until it is wanted. */
export default function ModelPreview({ label, objects, glb }) {
    const unsaved = useMemo(() => ({ readAsset: async () => glb }), [glb]);
    return (
        <View role="img" aria-label={label} style={styles.preview}>
            <SessionContext value={unsaved}>
                <CataloguePicture objects={objects} width={720} ratio={RATIO} style={shared.fill} />
            </SessionContext>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { aspectRatio: RATIO, borderRadius: 10, overflow: 'hidden' },
});
