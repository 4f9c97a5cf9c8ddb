import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';
import ProjectCover from '../../stage/ProjectCover.js';
import { palette, shared } from '../../styles/theme.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { STORAGE_PLACES } from '../../utilities/storagePlaces.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import CardStatus from '../saving/CardStatus.js';
import Touchable from '../Touchable.js';

const SHARED_AS = { view: 'Shared with you to view', edit: 'Shared with you to edit' };

const modified = (time) => (isToday(time) ? `today, ${format(time, 'p')}` : format(time, 'd MMM yyyy'));

export default function ProjectCard({ project, onOpen, onMenu }) {
    const place = STORAGE_PLACES.find(({ value }) => value === project.storage);
    return (
        <View style={[shared.card, styles.card]}>
            <Touchable label={`Open ${project.title}`} style={styles.body} onPress={onOpen}>
                <ProjectCover projectId={project.id} style={styles.cover} />
                <View style={styles.facts}>
                    <AppText variant="heading" numberOfLines={2}>
                        {project.title}
                    </AppText>
                    <View style={styles.line}>
                        <AppText variant="caption">{counted(project.sceneCount, 'scene')} ·</AppText>
                        <Icon name={place.icon} size={14} color={palette.slate} />
                        <AppText variant="caption">{place.label}</AppText>
                    </View>
                    {project.role in SHARED_AS && <AppText variant="caption">{SHARED_AS[project.role]}</AppText>}
                    {project.updatedAt > 0 && (
                        <AppText variant="caption">Modified {modified(project.updatedAt)}</AppText>
                    )}
                    <CardStatus project={project} />
                </View>
            </Touchable>
            <IconButton icon="dots-vertical" label={`Actions for ${project.title}`} onPress={onMenu} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row' },
    body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingRight: 0 },
    cover: { width: 112, height: 78, borderRadius: 8, overflow: 'hidden' },
    facts: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
});
