import { useForm, useWatch } from 'react-hook-form';
import { sceneOf } from 'storyboard-core/project/selectors.js';
import ActionBar from '../components/ActionBar.js';
import Button from '../components/Button.js';
import ChoiceField from '../components/ChoiceField.js';
import { LAYOUTS, PAPER_SIZES, TARGETS, optionsFor, useExportChoices } from '../components/export/exportChoices.js';
import FieldChecklist from '../components/export/FieldChecklist.js';
import useExport from '../components/export/useExport.js';
import Notice from '../components/Notice.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { shared } from '../styles/theme.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { countShots } from '../utilities/export/boardShots.js';
import { useHasPlan } from '../utilities/plan.js';
import { useProject, useSessionState } from '../utilities/projectHooks.js';

export default function Export({ navigation, route }) {
    const { sceneId, shotId } = route.params;
    const scopes = { shot: { sceneId, shotId }, scene: { sceneId }, project: {} };
    const { control, handleSubmit, setValue } = useForm({
        defaultValues: { ...useExportChoices.getState(), extent: sceneId ? 'scene' : 'project' },
    });
    const [extent, target, format] = useWatch({ control, name: ['extent', 'target', 'format'] });
    const { hint, formats, isTable, hasFields, hasLayout, hasPaper } = optionsFor(target, format);
    const sceneNumber = useProject((parts) => sceneOf(parts, sceneId)?.displayNumber);
    const shotCount = useSessionState((state) => countShots(state, scopes[extent]));
    const hasPlan = useHasPlan();
    const { start, activity } = useExport();

    const submit = handleSubmit(({ extent: chosenExtent, ...choices }) => {
        useExportChoices.setState(choices);
        return start({ ...choices, scope: scopes[chosenExtent] });
    });
    const fitFormatTo = (chosenTarget) => {
        const offered = optionsFor(chosenTarget).formats.map(({ value }) => value);
        if (offered.length && !offered.includes(format)) setValue('format', offered[0]);
    };
    const extents = [
        shotId && { value: 'shot', label: 'This shot' },
        sceneId && { value: 'scene', label: `Scene ${sceneNumber}` },
        { value: 'project', label: 'Whole project' },
    ].filter(Boolean);
    const footer = (
        <ActionBar>
            <Button
                look="accent"
                icon="export-variant"
                label={`Export ${counted(shotCount, 'shot')}`}
                disabled={!shotCount}
                style={shared.fill}
                onPress={submit}
            />
        </ActionBar>
    );

    return (
        <ScreenFrame title="Export" scrolls footer={footer}>
            {!shotCount && <Notice warns message="There are no shots here yet. Open a scene and tap New shot." />}
            {!hasPlan && (
                <Notice
                    message="Pictures carry a watermark without a plan."
                    action={{ label: 'Remove', onPress: () => navigation.navigate('Paywall') }}
                />
            )}
            {extents.length > 1 && <ChoiceField control={control} name="extent" label="Shots" options={extents} />}
            <ChoiceField
                control={control}
                name="target"
                label="Send to"
                hint={hint}
                options={TARGETS}
                onChosen={fitFormatTo}
            />
            {formats.length > 0 && <ChoiceField control={control} name="format" label="Format" options={formats} />}
            {hasLayout && <ChoiceField control={control} name="perPage" label="Shots per page" options={LAYOUTS} />}
            {hasPaper && <ChoiceField control={control} name="paper" label="Paper" options={PAPER_SIZES} />}
            {hasFields && <FieldChecklist control={control} isTable={isTable} />}
            {activity}
        </ScreenFrame>
    );
}
