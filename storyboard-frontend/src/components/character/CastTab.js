import { StyleSheet, View } from 'react-native';
import { castOf } from 'storyboard-core/project/selectors.js';
import { shared } from '../../styles/theme.js';
import { useCanEdit, useProject } from '../../utilities/projectHooks.js';
import useMenu from '../../utilities/useMenu.js';
import AddButton, { ADD_BUTTON_CLEARANCE } from '../AddButton.js';
import EmptyState from '../EmptyState.js';
import PictureGrid from '../PictureGrid.js';
import Portrait from './Portrait.js';
import useCastActions from './useCastActions.js';

export default function CastTab() {
    const cast = useProject(castOf);
    const canEdit = useCanEdit();
    const showMenu = useMenu();
    const { open, add, remove } = useCastActions();

    if (!cast.length) {
        return (
            <EmptyState
                icon="account-group-outline"
                title="No cast yet"
                message="A cast member looks the same in every scene. Change their looks once, and every shot follows."
                buttons={canEdit ? [{ label: 'Add cast member', icon: 'plus', onPress: add }] : []}
            />
        );
    }

    const offerActions = (member) =>
        showMenu(member.name, [
            { label: 'Edit', onPress: () => open(member) },
            { label: 'Delete', destructive: true, onPress: () => remove(member) },
        ]);

    return (
        <View style={shared.fill}>
            <PictureGrid
                items={cast}
                tileWidth={140}
                renderPicture={({ look }) => <Portrait look={look} style={shared.fill} />}
                ListFooterComponent={<View style={styles.clearance} />}
                onPick={open}
                onHold={canEdit ? offerActions : undefined}
            />
            {canEdit && <AddButton label="Add cast member" onPress={add} />}
        </View>
    );
}

const styles = StyleSheet.create({
    clearance: { height: ADD_BUTTON_CLEARANCE },
});
