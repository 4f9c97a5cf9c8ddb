import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { scenesOf } from 'storyboard-core/project/selectors.js';
import { filterScenes, NO_FILTER } from 'storyboard-core/screenplay/sceneSearch.js';
import { shared } from '../../styles/theme.js';
import { showingErrors } from '../../utilities/messages.js';
import { useCanEdit, useProject, useSession, useSessionState } from '../../utilities/projectHooks.js';
import AddButton, { ADD_BUTTON_CLEARANCE } from '../AddButton.js';
import Button from '../Button.js';
import DraftOffer from '../draft/DraftOffer.js';
import EmptyState from '../EmptyState.js';
import IconButton from '../IconButton.js';
import Notice from '../Notice.js';
import BoardingProgress from './BoardingProgress.js';
import PickerDialog from './PickerDialog.js';
import SceneCard from './SceneCard.js';
import SceneFilters from './SceneFilters.js';
import SceneOrder from './SceneOrder.js';
import useSceneActions from './useSceneActions.js';
import useSceneCardMenu from './useSceneCardMenu.js';

const FITS_ON_SCREEN = 6;
const GAP = 8;
const TABLET_SIDE = 700;

export default function SceneList({ onImport }) {
    const navigation = useNavigation();
    const { projectId } = useSession();
    const canEdit = useCanEdit();
    const index = useProject((parts) => parts.index);
    const scenes = useProject(scenesOf);
    const shotCounts = useSessionState((state) => state.shotCounts);
    const [filter, setFilter] = useState(NO_FILTER);
    const [picker, setPicker] = useState(null);
    const [headerHeight, setHeaderHeight] = useState(0);
    const [wantsReorder, setWantsReorder] = useState(false);
    const list = useRef(null);
    const actions = useSceneActions();
    const showMenu = useSceneCardMenu(setPicker);

    const applied = useDeferredValue(filter);
    const shown = useMemo(() => filterScenes({ index }, shotCounts, applied), [index, shotCounts, applied]);
    const canReorder = canEdit && scenes.length > 1 && shown.length === scenes.length;
    const { width, height, fontScale } = useWindowDimensions();
    const pictureHeight = Math.min(width, height) >= TABLET_SIDE ? 106 : 66;
    // Rows of one height let the list jump anywhere among thousands without measuring them.
    const cardHeight = Math.round(Math.max(pictureHeight + 18, 22 + 62 * Math.min(1.6, fontScale)));
    const rowHeight = cardHeight + GAP;

    const open = useCallback(
        ({ id }) => navigation.navigate(canEdit ? 'SetEditor' : 'Playback', { projectId, sceneId: id }),
        [navigation, projectId, canEdit],
    );
    const add = showingErrors(async () => {
        if (!(await actions.add())) return;
        setFilter(NO_FILTER);
        requestAnimationFrame(() => list.current?.scrollToOffset({ offset: headerHeight + scenes.length * rowHeight }));
    });

    const header = (
        <View style={styles.header} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {!canEdit && <Notice message="You can view this project, not change it." />}
            <DraftOffer />
            {(scenes.length > FITS_ON_SCREEN || filter !== NO_FILTER) && (
                <SceneFilters filter={filter} onChange={setFilter} />
            )}
            <View style={shared.row}>
                <BoardingProgress scenes={shown} shotCounts={shotCounts} />
                {canReorder && <Button look="link" label="Reorder" onPress={() => setWantsReorder(true)} />}
            </View>
        </View>
    );
    const renderCard = (scene, control) => (
        <SceneCard
            scene={scene}
            shotCount={shotCounts[scene.id]}
            height={cardHeight}
            pictureHeight={pictureHeight}
            control={control}
            onOpen={open}
        />
    );
    const renderScene = ({ item }) => {
        const menu = (
            <IconButton
                icon="dots-vertical"
                label={`Menu for scene ${item.displayNumber}`}
                onPress={() => showMenu(item)}
            />
        );
        return <View style={{ height: rowHeight }}>{renderCard(item, canEdit && menu)}</View>;
    };

    if (wantsReorder && canReorder) {
        return (
            <SceneOrder
                {...{ scenes, rowHeight, renderCard }}
                onMove={actions.move}
                onDone={() => setWantsReorder(false)}
            />
        );
    }

    return (
        <View style={shared.fill}>
            {scenes.length === 0 ? (
                <EmptyState
                    icon="movie-open-plus-outline"
                    title="No scenes yet"
                    message={canEdit && 'Add a scene with the + button, or bring them all in from your screenplay.'}
                    buttons={canEdit ? [{ label: 'Import script', look: 'plain', onPress: onImport }] : []}
                />
            ) : (
                <FlatList
                    ref={list}
                    testID="scene-list"
                    data={shown}
                    renderItem={renderScene}
                    getItemLayout={(_, place) => ({
                        index: place,
                        length: rowHeight,
                        offset: headerHeight + rowHeight * place,
                    })}
                    initialNumToRender={8}
                    windowSize={3}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[shared.page, styles.page]}
                    ListHeaderComponent={header}
                    ListEmptyComponent={
                        <Notice
                            message="No scene matches."
                            action={{ label: 'Show all', onPress: () => setFilter(NO_FILTER) }}
                        />
                    }
                />
            )}
            {canEdit && <AddButton label="Add scene" onPress={add} />}
            {picker && <PickerDialog {...picker} onDismiss={() => setPicker(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { gap: 0, paddingTop: 0, paddingBottom: ADD_BUTTON_CLEARANCE },
    header: { gap: GAP, paddingVertical: GAP },
});
