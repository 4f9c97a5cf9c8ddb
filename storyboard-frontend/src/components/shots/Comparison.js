import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme.js';
import { showingErrors } from '../../utilities/messages.js';
import { useCanEdit, useEdit } from '../../utilities/projectHooks.js';
import AppText from '../AppText.js';
import { shotCommands } from '../editor/shotCommands.js';
import useLiveTake from '../editor/useLiveTake.js';
import Touchable from '../Touchable.js';
import CandidateGrid from './CandidateGrid.js';
import useSceneShots from './useSceneShots.js';

const LIVE = 'live camera';
const FEWEST = 2;
const MOST = 4;

/** The shot that was asked for, beside the live camera if that differs from its shot, or else beside a neighbour. */
function firstPair(shots, shotId, hasChanges) {
    const index = Math.max(
        0,
        shots.findIndex(({ id }) => id === shotId),
    );
    const neighbour = shots[index + 1] ?? shots[index - 1];
    return [shots[index]?.id, hasChanges || !neighbour ? LIVE : neighbour.id];
}

export default function Comparison({ projectId, sceneId, shotId }) {
    const navigation = useNavigation();
    const live = useLiveTake(sceneId, shotId);
    const canEdit = useCanEdit();
    const edit = useEdit();
    const shots = useSceneShots(live.parts, sceneId);
    const [chosenIds, setChosenIds] = useState(() => firstPair(shots, shotId, Boolean(live.setup)));
    const offered = [
        { id: LIVE, name: 'Live camera', take: live.take },
        ...shots.map(({ id, number, take }) => ({ id, name: number, take })),
    ];

    // A fifth takes the place of the first chosen, and the last two stay.
    const toggle = (id) =>
        setChosenIds((ids) => {
            if (!ids.includes(id)) return [...ids, id].slice(-MOST);
            return ids.length > FEWEST ? ids.filter((other) => other !== id) : ids;
        });

    const editScene = (label, recipe, options) => edit(label, (tx) => recipe(tx, live.cursor), { sceneId, ...options });
    const open = showingErrors(async ({ id }) => {
        if (id === LIVE) return navigation.goBack();
        const isSettled = await shotCommands({ ...live, canEdit, editScene }).settleSetup();
        if (isSettled) navigation.popTo('SetEditor', { projectId, sceneId, shotId: id });
    });

    const renderChoice = ({ item: { id, name } }) => (
        <Touchable
            role="checkbox"
            aria-checked={chosenIds.includes(id)}
            label={name}
            style={[styles.choice, chosenIds.includes(id) && styles.chosen]}
            onPress={() => toggle(id)}
        >
            <AppText variant="strong" color={chosenIds.includes(id) ? palette.charcoal : palette.white}>
                {name}
            </AppText>
        </Touchable>
    );

    return (
        <>
            <CandidateGrid candidates={offered.filter(({ id }) => chosenIds.includes(id))} onChoose={open} />
            <View role="group" aria-label="Candidates">
                <FlatList
                    horizontal
                    data={offered}
                    renderItem={renderChoice}
                    contentContainerStyle={[shared.row, styles.choices]}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    choices: { flexGrow: 1, justifyContent: 'center', padding: 8 },
    choice: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderRadius: 10,
        backgroundColor: palette.stage,
    },
    chosen: { backgroundColor: palette.mint },
});
