import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shotNumber } from 'storyboard-core/project/numbering.js';
import { linesOf, sceneOf, shotsOf } from 'storyboard-core/project/selectors.js';
import { changeShot } from 'storyboard-core/project/shotEdits.js';
import { needsShot, newShotForLine, shotPlacesByLine, toggleLineInShot } from 'storyboard-core/screenplay/lineShots.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { shared } from '../../styles/theme.js';
import { showingErrors, showMessage } from '../../utilities/messages.js';
import { useProject } from '../../utilities/projectHooks.js';
import AppText from '../AppText.js';
import { useEditor } from '../editor/EditorContext.js';
import EmptyState from '../EmptyState.js';
import Notice from '../Notice.js';
import LineList from './LineList.js';
import ScriptLine from './ScriptLine.js';
import { startScriptImport } from './startScriptImport.js';

export default function ScriptPanel() {
    const navigation = useNavigation();
    const { projectId, sceneId, cursor, canEdit, editScene, showShot, setShotId, setMode, select } = useEditor();
    const lines = useProject((parts) => linesOf(parts, sceneId));
    const shots = useProject((parts) => shotsOf(parts, sceneId));
    const sceneNumber = useProject((parts) => sceneOf(parts, sceneId).displayNumber);
    const placesByLine = useMemo(() => shotPlacesByLine(shots), [shots]);
    const currentPlace = shots.findIndex(({ id }) => id === cursor.shotId);
    const current = shots[currentPlace];
    const currentNumber = current && shotNumber(sceneNumber, currentPlace);

    if (lines.length === 0) {
        const importScript = {
            label: 'Import script',
            look: 'plain',
            onPress: () => startScriptImport(navigation, { projectId }),
        };
        return <EmptyState title="This scene has no script text" buttons={canEdit ? [importScript] : []} />;
    }

    function makeShot(line) {
        const made = editScene('New shot', (tx, at) => newShotForLine(tx, at, line.id));
        if (!made) return;
        setShotId(made.result.shot.id);
        select([]);
        setMode('camera');
        if (made.result.isSpeakerAbsent)
            showMessage(`${line.speaker} is not on the set, so the shot keeps this camera`);
    }

    // Tapping again steps through the shots that cover a line.
    const findOrMakeShot = showingErrors(async (line) => {
        const places = placesByLine.get(line.id);
        if (!places) return canEdit && makeShot(line);
        const next = places[(places.indexOf(currentPlace) + 1) % places.length];
        if (next === currentPlace || (await showShot(shots[next].id))) setMode('camera');
    });
    const toggle = (line) => editScene('Change shot lines', (tx, at) => toggleLineInShot(tx, at, line.id));
    const markChecked = () =>
        editScene('Check shot', (tx) => changeShot(tx, sceneId, current.id, { linesChanged: false }));

    const uncoveredCount = lines.filter((line) => needsShot(line) && !placesByLine.has(line.id)).length;
    const renderLine = ({ item }) => {
        const places = placesByLine.get(item.id) ?? [];
        return (
            <ScriptLine
                line={item}
                shotNumbers={places.map((place) => shotNumber(sceneNumber, place)).join(' ')}
                isInCurrent={places.includes(currentPlace)}
                currentNumber={canEdit && currentNumber}
                onPress={findOrMakeShot}
                onToggle={toggle}
            />
        );
    };

    return (
        <View style={shared.fill}>
            {current?.linesChanged && (
                <Notice
                    warns
                    message={`A revision changed the lines of ${currentNumber}.`}
                    action={canEdit && { label: 'Checked', onPress: markChecked }}
                />
            )}
            <View style={[shared.row, styles.status]}>
                <AppText variant="caption" style={shared.fill}>
                    {uncoveredCount === 0
                        ? 'Every line has a shot.'
                        : `${counted(uncoveredCount, 'line')} with no shot.`}
                    {uncoveredCount > 0 && canEdit && ' Tap one to shoot it.'}
                </AppText>
                {current && canEdit && <AppText variant="caption">In {currentNumber}</AppText>}
            </View>
            <LineList key={sceneId} lines={lines} firstLineId={current?.lineIds[0]} renderLine={renderLine} />
        </View>
    );
}

const styles = StyleSheet.create({
    status: { paddingHorizontal: 8, paddingBottom: 4 },
});
