import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';
import { titleSchema } from 'storyboard-core/project/records/indexRecords.js';
import { importRows, revisionRows, revisionSummary } from 'storyboard-core/screenplay/previewRows.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { palette, shared } from '../../styles/theme.js';
import { useSession } from '../../utilities/projectHooks.js';
import ActionBar from '../ActionBar.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ChoiceField from '../ChoiceField.js';
import PickerDialog from '../project/PickerDialog.js';
import ScreenFrame from '../ScreenFrame.js';
import Tabs from '../Tabs.js';
import TextField from '../TextField.js';
import ImportNotices from './ImportNotices.js';
import PreviewRow from './PreviewRow.js';
import useCastChoices from './useCastChoices.js';
import useConfirmImport from './useConfirmImport.js';

const PURPOSES = [
    { value: true, label: 'A revised draft' },
    { value: false, label: 'More scenes' },
];

const titleFor = ({ screenplay, file }) => (screenplay.title || file.name.replace(/\.\w+$/, '')).slice(0, 200);

export default function ImportPreview({ script, onBack }) {
    const { screenplay, plan, file } = script;
    const session = useSession();
    const confirm = useConfirmImport(script);
    const castChoices = useCastChoices(screenplay.characters);
    const [tab, setTab] = useState('scenes');
    const [skipped, setSkipped] = useState(() => new Set());
    const [merging, setMerging] = useState(null);
    const { control, handleSubmit, formState } = useForm({
        defaultValues: { title: titleFor(script), isRevision: Boolean(plan) && !plan.isAnotherScript },
    });
    const isRevision = useWatch({ control, name: 'isRevision' });

    const sceneRows = useMemo(
        () => (isRevision ? revisionRows(screenplay, plan) : importRows(screenplay)),
        [isRevision, screenplay, plan],
    );
    const chooseScenes = (keys, isChosen) => {
        const changed = new Set(skipped);
        keys.forEach((key) => (isChosen ? changed.delete(key) : changed.add(key)));
        setSkipped(changed);
    };
    const showsScenes = tab === 'scenes';
    const rows = showsScenes ? sceneRows : castChoices.rows;
    const choose = showsScenes ? chooseScenes : castChoices.choose;
    const optionalKeys = rows.filter(({ isOptional }) => isOptional).map(({ key }) => key);
    const chosenScenes = sceneRows.filter(({ key }) => !skipped.has(key));
    const newCastCount = castChoices.rows.filter(({ isChosen, isOptional }) => isChosen && isOptional).length;
    const summary = isRevision
        ? revisionSummary(chosenScenes)
        : `${counted(chosenScenes.length, 'scene')}, ${counted(newCastCount, 'character')}`;
    const submit = handleSubmit((values) => confirm({ ...values, skipped, cast: castChoices.cast }));

    const mergeButton = ({ key: name, isMerged, isOptional }) => {
        if (isMerged)
            return (
                <Button
                    look="link"
                    label="Separate"
                    aria-label={`Separate ${name}`}
                    onPress={() => castChoices.separate(name)}
                />
            );
        if (!isOptional || rows.length < 2) return null;
        return <Button look="link" label="Merge" aria-label={`Merge ${name}`} onPress={() => setMerging(name)} />;
    };
    const renderRow = ({ item }) => (
        <PreviewRow
            row={item}
            checked={showsScenes ? !skipped.has(item.key) : item.isChosen}
            onChange={(isChosen) => choose([item.key], isChosen)}
        >
            {!showsScenes && mergeButton(item)}
        </PreviewRow>
    );
    const header = (
        <View style={styles.header}>
            {!session && <TextField control={control} name="title" label="Project title" schema={titleSchema} />}
            {plan && (
                <ChoiceField
                    control={control}
                    name="isRevision"
                    label="This file is"
                    options={PURPOSES}
                    onChosen={() => setSkipped(new Set())}
                />
            )}
            <ImportNotices screenplay={screenplay} isRevision={isRevision} />
            <Tabs
                tabs={[
                    { value: 'scenes', label: `${isRevision ? 'Changes' : 'Scenes'} (${sceneRows.length})` },
                    { value: 'cast', label: `Characters (${castChoices.rows.length})` },
                ]}
                value={tab}
                onChange={setTab}
            />
            {optionalKeys.length > 1 && (
                <View style={[shared.row, styles.everyRow]}>
                    <Button look="link" label="Select all" onPress={() => choose(optionalKeys, true)} />
                    <Button look="link" label="Select none" onPress={() => choose(optionalKeys, false)} />
                </View>
            )}
        </View>
    );
    const footer = (
        <ActionBar>
            <AppText color={palette.white} style={[shared.fill, styles.summary]}>
                {summary}
            </AppText>
            <Button
                look="accent"
                label="Confirm"
                busy={formState.isSubmitting}
                disabled={!isRevision && chosenScenes.length === 0}
                onPress={submit}
            />
        </ActionBar>
    );

    return (
        <ScreenFrame title="Import script" subtitle={file.name} footer={footer} onBack={onBack}>
            <FlatList
                data={rows}
                keyExtractor={({ key }) => `${tab}:${key}`}
                renderItem={renderRow}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[shared.page, styles.list]}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <AppText color={palette.slate} style={styles.nothing}>
                        {showsScenes ? 'Every scene is as it was.' : 'Nobody speaks in this script.'}
                    </AppText>
                }
            />
            {merging !== null && (
                <PickerDialog
                    title={`${merging} is the same person as`}
                    options={rows.filter(({ key }) => key !== merging).map(({ key }) => ({ value: key, label: key }))}
                    onPick={(intoName) => castChoices.merge(merging, intoName)}
                    onDismiss={() => setMerging(null)}
                />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    list: { gap: 0 },
    header: { gap: 8 },
    everyRow: { justifyContent: 'space-between', marginTop: -4 },
    summary: { alignSelf: 'center', paddingLeft: 8 },
    nothing: { paddingVertical: 24, textAlign: 'center' },
});
