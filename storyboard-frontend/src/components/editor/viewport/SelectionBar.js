import { StyleSheet, View } from 'react-native';
import { palette } from '../../../styles/theme.js';
import AppText from '../../AppText.js';
import Button from '../../Button.js';
import Icon from '../../Icon.js';
import IconButton from '../../IconButton.js';
import { useEditor } from '../EditorContext.js';
import useEditorLayout from '../useEditorLayout.js';
import useSelectionActions from '../useSelectionActions.js';

export default function SelectionBar() {
    const { canEdit, isSelectingSeveral, changeView, openPanel } = useEditor();
    const { name, only, isLocked, duplicate, remove, showMore, editCharacter } = useSelectionActions();
    const { isShort } = useEditorLayout();
    const actions = [
        only?.kind === 'character'
            ? { icon: 'human-handsup', label: 'Pose', onPress: editCharacter }
            : { icon: 'content-copy', label: 'Copy', 'aria-label': 'Duplicate', onPress: duplicate },
        { icon: 'tune-variant', label: 'Edit', onPress: () => openPanel('inspector') },
        { icon: 'trash-can-outline', label: 'Delete', onPress: remove },
        { icon: 'dots-horizontal', label: 'More', onPress: showMore },
    ];
    return (
        <View role="toolbar" aria-label="Selection" style={[styles.bar, isShort && styles.aside]}>
            {isLocked && <Icon name="lock" size={16} />}
            <AppText variant="strong" numberOfLines={1} style={styles.name}>
                {name}
            </AppText>
            {canEdit && actions.map((action) => <IconButton key={action.label} captioned {...action} />)}
            {isSelectingSeveral && (
                <Button look="link" label="Done" onPress={() => changeView({ isSelectingSeveral: false })} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        alignSelf: 'center',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingVertical: 1,
        paddingLeft: 12,
        paddingRight: 4,
        borderRadius: 10,
        backgroundColor: palette.white,
        boxShadow: '0 1px 6px rgba(0, 0, 0, 0.35)',
    },
    aside: { alignSelf: 'flex-end' },
    name: { flexShrink: 1, paddingVertical: 8, paddingRight: 8, fontSize: 15 },
});
