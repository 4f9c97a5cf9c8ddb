import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { plain } from 'storyboard-core/screenplay/words.js';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Dialog from '../Dialog.js';
import SearchField from '../SearchField.js';
import Touchable from '../Touchable.js';

const SHORT_LIST = 7;
const MOST_SHOWN = 40;

// The search is kept inside the dialog: from outside, its text would reach the field a render late.
function Options({ options, onPick }) {
    const [search, setSearch] = useState('');
    const wanted = plain(search.trim());
    const found = wanted ? options.filter(({ label }) => plain(label).includes(wanted)) : options;
    return (
        <>
            {options.length > SHORT_LIST && <SearchField label="Search" value={search} onChange={setSearch} />}
            <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.list}>
                {found.slice(0, MOST_SHOWN).map(({ value, label, detail }, place) => (
                    <Touchable key={place} label={label} style={styles.option} onPress={() => onPick(value)}>
                        <View style={shared.row}>
                            <AppText numberOfLines={2} style={shared.fill}>
                                {label}
                            </AppText>
                            <AppText variant="caption">{detail}</AppText>
                        </View>
                    </Touchable>
                ))}
                {found.length === 0 && <AppText color={palette.slate}>Nothing to choose from.</AppText>}
                {found.length > MOST_SHOWN && (
                    <AppText variant="caption" style={styles.more}>
                        Search to reach the other {found.length - MOST_SHOWN}.
                    </AppText>
                )}
            </ScrollView>
        </>
    );
}

/** One choice from a list too long for a menu. `options` are `{ value, label, detail }`. */
export default function PickerDialog({ title, message, options, onPick, onDismiss }) {
    const pick = (value) => {
        onDismiss();
        onPick(value);
    };
    const buttons = [{ label: 'Cancel', look: 'plain', onPress: onDismiss }];
    return (
        <Dialog title={title} message={message} buttons={buttons} onDismiss={onDismiss}>
            <Options options={options} onPick={pick} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    list: { maxHeight: 320 },
    option: { justifyContent: 'center', paddingVertical: 6, borderBottomWidth: 1, borderColor: palette.line },
    more: { paddingVertical: 12 },
});
