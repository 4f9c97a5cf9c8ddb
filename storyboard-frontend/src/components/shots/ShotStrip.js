import { useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { hasSubjectMoved } from 'storyboard-core/camera/subject.js';
import { palette, shared } from '../../styles/theme.js';
import { useSession, useSessionState } from '../../utilities/projectHooks.js';
import { useEditor } from '../editor/EditorContext.js';
import IconButton from '../IconButton.js';
import HeldItem from '../reorder/HeldItem.js';
import useDragToReorder from '../reorder/useDragToReorder.js';
import { reframeLiveShot } from './reframeLiveShot.js';
import ShotTile, { TILE } from './ShotTile.js';
import useSceneShots from './useSceneShots.js';
import useShotActions from './useShotActions.js';

const MARGIN = 4;

/** The scene's shots in order. Tap one to load it and again for its menu; hold and drag to reorder. */
export default function ShotStrip({ vertical }) {
    const editor = useEditor();
    const { sceneId, cursor, take, canEdit, showShot } = editor;
    // The viewport answers an edit first, and the strip catches up.
    const shots = useSceneShots(useDeferredValue(editor.parts), sceneId);
    const { move, showMenuOf, play, exportActivity } = useShotActions(shots);
    const session = useSession();
    const newsOfShots = useSessionState(({ shotMarks }) => shotMarks[sceneId]);
    const listRef = useRef(null);
    const pitch = (vertical ? TILE.height : TILE.width) + 2 * MARGIN;
    const axis = vertical ? 'y' : 'x';
    const { gesture, drag, heldAt, styleOf, listProps } = useDragToReorder({
        listRef,
        axis,
        pitch,
        count: shots.length,
        enabled: canEdit,
        onDrop: (from, to) => move(shots[from], to),
    });

    const currentIndex = shots.findIndex(({ id }) => id === cursor.shotId);
    useEffect(() => {
        if (currentIndex < 0) return;
        // A frame later, when a new shot's tile has its place in the list.
        const frame = requestAnimationFrame(() =>
            listRef.current.scrollToOffset({ offset: Math.max(0, (currentIndex - 1) * pitch) }),
        );
        return () => cancelAnimationFrame(frame);
    }, [currentIndex, pitch]);

    function open(shot) {
        if (newsOfShots?.[shot.id]) session.markShotsSeen(sceneId, [shot.id]);
        return shot.id === cursor.shotId ? showMenuOf(shot) : showShot(shot.id);
    }

    const renderShot = ({ item: shot, index }) => (
        <View style={[styles.tile, styleOf(index)]}>
            <ShotTile
                shot={shot}
                news={newsOfShots?.[shot.id]}
                isCurrent={index === currentIndex}
                onPress={() => open(shot)}
            />
        </View>
    );

    return (
        <View style={vertical ? styles.column : styles.row}>
            <GestureDetector gesture={gesture} touchAction={vertical ? 'pan-y' : 'pan-x'}>
                <View role="group" aria-label="Shots" style={shared.fill}>
                    <FlatList
                        ref={listRef}
                        horizontal={!vertical}
                        data={shots}
                        renderItem={renderShot}
                        getItemLayout={(_, index) => ({ index, length: pitch, offset: pitch * index })}
                        initialNumToRender={6}
                        windowSize={5}
                        showsHorizontalScrollIndicator={false}
                        {...listProps}
                    />
                    {drag && shots[drag.from] && (
                        <HeldItem heldAt={heldAt} axis={axis} style={styles.held}>
                            <ShotTile shot={shots[drag.from]} isCurrent />
                        </HeldItem>
                    )}
                </View>
            </GestureDetector>
            <View style={[styles.buttons, vertical && styles.row]}>
                {canEdit && hasSubjectMoved(take) ? (
                    <IconButton
                        captioned
                        icon="image-filter-center-focus"
                        label="Reframe"
                        color={palette.mint}
                        style={styles.reframe}
                        onPress={() => reframeLiveShot(editor)}
                    />
                ) : (
                    <IconButton icon="play" label="Play the scene" color={palette.white} onPress={play} />
                )}
                <IconButton
                    icon="dots-horizontal"
                    label="Shot menu"
                    color={palette.white}
                    disabled={currentIndex < 0}
                    onPress={() => showMenuOf(shots[currentIndex])}
                />
            </View>
            {exportActivity}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    column: { width: TILE.width + 2 * MARGIN },
    tile: { margin: MARGIN },
    held: { top: MARGIN, left: MARGIN },
    buttons: { alignItems: 'center', justifyContent: 'center' },
    reframe: { paddingHorizontal: 4 },
});
