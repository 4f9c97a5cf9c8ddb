import { StyleSheet } from 'react-native';
import Busy from '../components/Busy.js';
import Button from '../components/Button.js';
import CharacterWorkbench from '../components/character/CharacterWorkbench.js';
import useCastActions from '../components/character/useCastActions.js';
import { useCastSubject, usePlacedSubject } from '../components/character/useSubject.js';
import EmptyState from '../components/EmptyState.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { useCanEdit, useLoadedScene, useProject } from '../utilities/projectHooks.js';

const LINKED_NOTE = 'Linked to the cast';

function Missing() {
    return (
        <ScreenFrame title="Character">
            <EmptyState icon="account-off-outline" title="This character has been deleted" />
        </ScreenFrame>
    );
}

function CastMemberEditor({ castMemberId, navigation }) {
    const subject = useCastSubject(castMemberId);
    const canEdit = useCanEdit();
    const { remove } = useCastActions();
    if (!subject.character) return <Missing />;

    const leaveIfDeleted = async () => (await remove(subject.member)) && navigation.goBack();
    const actions = canEdit ? [{ icon: 'delete-outline', label: 'Delete cast member', onPress: leaveIfDeleted }] : [];
    return <CharacterWorkbench subject={subject} subtitle="Cast member" actions={actions} />;
}

function PlacedCharacterEditor(params) {
    const subject = usePlacedSubject(params);
    const canEdit = useCanEdit();
    if (!subject.character?.look) return <Missing />;

    return (
        <CharacterWorkbench subject={subject} subtitle={subject.isInCast ? LINKED_NOTE : undefined}>
            {canEdit && !subject.isInCast && (
                <Button label="Add to cast" look="accent" style={styles.join} onPress={subject.joinCast} />
            )}
        </CharacterWorkbench>
    );
}

function SceneLoader(params) {
    const isLoaded = useLoadedScene(params.sceneId);
    const isDeleted = useProject((parts) => !parts.index[params.sceneId]);
    if (isDeleted) return <Missing />;
    return isLoaded ? (
        <PlacedCharacterEditor {...params} />
    ) : (
        <ScreenFrame title="Character">
            <Busy label="Opening the scene" />
        </ScreenFrame>
    );
}

export default function CharacterEditor({ route: { params }, navigation }) {
    return params.castMemberId ? (
        <CastMemberEditor castMemberId={params.castMemberId} navigation={navigation} />
    ) : (
        <SceneLoader {...params} />
    );
}

const styles = StyleSheet.create({
    join: { position: 'absolute', left: 6, bottom: 6, paddingHorizontal: 10 },
});
