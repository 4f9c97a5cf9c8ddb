import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { castUses, locationUses } from 'storyboard-core/screenplay/sceneSearch.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { shared } from '../../styles/theme.js';
import { useProject, useSession } from '../../utilities/projectHooks.js';
import Button from '../Button.js';
import SearchField from '../SearchField.js';
import PickerDialog from './PickerDialog.js';

function FilterButton({ label, isOn, onPress }) {
    return (
        <Button
            role="checkbox"
            aria-checked={isOn}
            label={label}
            icon={isOn ? 'close' : undefined}
            look={isOn ? 'main' : 'plain'}
            style={styles.button}
            onPress={onPress}
        />
    );
}

export default function SceneFilters({ filter, onChange }) {
    const session = useSession();
    const [picker, setPicker] = useState(null);
    const memberName = useProject((parts) => parts.index[filter.memberId]?.name);
    const change = (changes) => onChange({ ...filter, ...changes });

    const toggle = (field, title, usesIn, describe) => () => {
        if (filter[field]) return change({ [field]: null });
        const options = usesIn(session.store.getState().parts).map(({ value, sceneCount }) => ({
            ...describe(value),
            detail: counted(sceneCount, 'scene'),
        }));
        setPicker({ title, options, onPick: (value) => change({ [field]: value }) });
    };

    return (
        <>
            <SearchField label="Search scenes" value={filter.text} onChange={(text) => change({ text })} />
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={shared.row}
            >
                <FilterButton
                    label="Not boarded"
                    isOn={filter.unboarded}
                    onPress={() => change({ unboarded: !filter.unboarded })}
                />
                <FilterButton
                    label={filter.location ?? 'Location'}
                    isOn={Boolean(filter.location)}
                    onPress={toggle('location', 'Scenes at', locationUses, (value) => ({ value, label: value }))}
                />
                <FilterButton
                    label={memberName ?? 'Character'}
                    isOn={Boolean(filter.memberId)}
                    onPress={toggle('memberId', 'Scenes with', castUses, ({ id, name }) => ({
                        value: id,
                        label: name,
                    }))}
                />
            </ScrollView>
            {picker && <PickerDialog {...picker} onDismiss={() => setPicker(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: { paddingHorizontal: 14 },
});
