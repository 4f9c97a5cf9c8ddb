import { StyleSheet, View } from 'react-native';
import { changeObject } from 'storyboard-core/project/objectEdits.js';
import { toggled } from '../../stage/gestures/taps.js';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';
import { useEditor } from './EditorContext.js';

const KIND_ICONS = {
    character: 'account',
    light: 'lightbulb-on-outline',
    prop: 'sofa-single-outline',
    shape: 'shape-outline',
    image: 'image-outline',
    model: 'cube-outline',
    wall: 'wall',
    floor: 'texture-box',
};

export default function ObjectRow({ object, opensInspector }) {
    const { selection, select, isSelectingSeveral, openPanel, editScene, canEdit } = useEditor();
    const { id, name, kind, hidden, locked } = object;
    const isSelected = selection.includes(id);
    const choose = () => {
        select(isSelectingSeveral ? toggled(selection, id) : [id]);
        if (opensInspector) openPanel('inspector');
    };
    const toggle = (verb, icon, changes) => (
        <IconButton
            icon={icon}
            label={`${verb} ${name}`}
            color={palette.slate}
            onPress={() => editScene(`${verb} ${name}`, (tx, cursor) => changeObject(tx, cursor, id, changes))}
        />
    );
    return (
        <View style={[styles.row, isSelected && styles.selected]}>
            <Touchable
                role="checkbox"
                aria-checked={isSelected}
                label={name}
                disabled={hidden}
                style={[shared.row, shared.fill]}
                onPress={choose}
            >
                <Icon name={KIND_ICONS[kind]} size={22} color={isSelected ? palette.deepCrimson : palette.slate} />
                <AppText numberOfLines={1} style={styles.name}>
                    {name}
                </AppText>
            </Touchable>
            {hidden && <AppText variant="caption">Not in this shot</AppText>}
            {canEdit &&
                toggle(locked ? 'Unlock' : 'Lock', locked ? 'lock' : 'lock-open-variant-outline', { locked: !locked })}
            {canEdit && toggle(hidden ? 'Show' : 'Hide', hidden ? 'eye-off' : 'eye-outline', { hidden: !hidden })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, borderRadius: 10 },
    selected: { backgroundColor: palette.blush },
    name: { flexShrink: 1 },
});
