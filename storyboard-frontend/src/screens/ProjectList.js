import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import AddButton, { ADD_BUTTON_CLEARANCE } from '../components/AddButton.js';
import Busy from '../components/Busy.js';
import EmptyState from '../components/EmptyState.js';
import EmptyBoard from '../components/projects/EmptyBoard.js';
import ProjectCard from '../components/projects/ProjectCard.js';
import useProjectActions from '../components/projects/useProjectActions.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { library } from '../storage/library.js';
import { shared } from '../styles/theme.js';

function Projects() {
    const { status, error, projects, deleted } = useStore(library.store);
    const actions = useProjectActions();
    const navigation = useNavigation();
    if (status === 'loading') return <Busy label="Loading projects" />;
    if (status === 'failed') {
        return (
            <EmptyState
                icon="alert-circle-outline"
                title="Your projects could not be read"
                message={`${error.message}\n\nClose the app and open it again to retry.`}
            />
        );
    }
    if (projects.length === 0) {
        return (
            <EmptyState
                picture={<EmptyBoard />}
                title="Create your first project"
                message="Start from a screenplay and get a first board drafted, or from an empty stage."
                buttons={[
                    { label: 'Import script', icon: 'file-document-outline', onPress: actions.importScript },
                    { label: 'New', icon: 'plus', look: 'plain', onPress: actions.create },
                    { label: 'Open project file', look: 'link', onPress: actions.openFile },
                    deleted.length > 0 && {
                        label: 'Recently deleted',
                        look: 'link',
                        onPress: () => navigation.navigate('RecentlyDeleted'),
                    },
                ].filter(Boolean)}
            />
        );
    }
    const renderItem = ({ item }) => (
        <ProjectCard project={item} onOpen={() => actions.open(item.id)} onMenu={() => actions.showProjectMenu(item)} />
    );
    return (
        <>
            <FlatList data={projects} renderItem={renderItem} contentContainerStyle={[shared.page, styles.list]} />
            <AddButton label="Add project" onPress={actions.showAddMenu} />
        </>
    );
}

export default function ProjectList() {
    return (
        <ScreenFrame title="Projects" topLevel>
            <Projects />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    list: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
