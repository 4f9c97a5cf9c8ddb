import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EXPRESSIONS, FACE_SLIDERS, slidersOf } from 'storyboard-core/catalogue/figures.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import PictureGrid from '../PictureGrid.js';
import SliderField from '../SliderField.js';
import ChipBar from './ChipBar.js';
import { pictureModelFor } from './pictureModel.js';

const KINDS = [
    { value: false, label: 'Presets' },
    { value: true, label: 'Custom' },
];

const percent = (amount) => `${Math.round(amount * 100)}%`;

/** Custom sliders start from the preset that the face shows. */
export default function ExpressionPicker({ subject: { character, change }, onDraft }) {
    const [isCustom, setIsCustom] = useState(Boolean(character.expressionCustom));
    const sliders = slidersOf(character);
    const look = pictureModelFor(character.look);
    const withSlider = (id, amount) => ({ expressionPreset: null, expressionCustom: { ...sliders, [id]: amount } });

    function store(changes) {
        onDraft(null);
        change('Change expression', changes);
    }

    return (
        <>
            <ChipBar label="Kind of expression" options={KINDS} value={isCustom} onChange={setIsCustom} />
            {isCustom ? (
                <ScrollView contentContainerStyle={styles.sliders}>
                    {FACE_SLIDERS.map(({ id, name }) => (
                        <SliderField
                            key={id}
                            label={name}
                            value={sliders[id] ?? 0}
                            min={0}
                            max={1}
                            step={0.05}
                            format={percent}
                            onPreview={(amount) => onDraft(withSlider(id, amount))}
                            onChange={(amount) => store(withSlider(id, Math.round(amount * 100) / 100))}
                        />
                    ))}
                </ScrollView>
            ) : (
                <PictureGrid
                    items={EXPRESSIONS}
                    chosenId={character.expressionCustom ? null : (character.expressionPreset ?? 'neutral')}
                    renderPicture={({ id }) => (
                        <CataloguePicture
                            objects={[{ kind: 'character', look, poseId: 'stand', expressionPreset: id }]}
                            framing="face"
                            style={shared.fill}
                        />
                    )}
                    onPick={({ id }) => store({ expressionPreset: id, expressionCustom: null })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    sliders: { padding: 12 },
});
