import { View } from 'react-native';
import { changeObject } from 'storyboard-core/project/objectEdits.js';
import { withNewOpening, withOpeningChanged } from 'storyboard-core/set/rooms.js';
import { shared } from '../../../styles/theme.js';
import AppText from '../../AppText.js';
import Button from '../../Button.js';
import IconButton from '../../IconButton.js';
import { useEditor } from '../EditorContext.js';
import TypedFields from './TypedFields.js';

export default function WallFields({ object: wall }) {
    const { editScene } = useEditor();
    const change = (label, openingsOf) =>
        editScene(label, (tx, cursor) => changeObject(tx, cursor, wall.id, { openings: openingsOf() }));

    const adding = (type) => (
        <Button
            look="plain"
            label={`Add ${type}`}
            style={shared.fill}
            onPress={() => change(`Add ${type}`, () => withNewOpening(wall, type))}
        />
    );

    function renderOpening(opening, index) {
        const { type } = opening;
        const field = (label, name) => ({
            label,
            value: opening[name],
            onChange: (value) => change(`Change ${type}`, () => withOpeningChanged(wall, index, { [name]: value })),
        });
        const remove = () => change(`Remove ${type}`, () => wall.openings.filter((other) => other !== opening));
        const name = type === 'door' ? 'Door' : 'Window';
        return (
            <View key={index} role="group" aria-label={name}>
                <View style={shared.row}>
                    <AppText variant="strong" style={shared.fill}>
                        {name}
                    </AppText>
                    <IconButton icon="trash-can-outline" label={`Remove ${type}`} onPress={remove} />
                </View>
                <TypedFields
                    fields={[
                        field('Along', 'offset'),
                        field('Wide', 'width'),
                        field('High', 'height'),
                        type === 'window' && field('Sill', 'sill'),
                    ]}
                />
            </View>
        );
    }

    return (
        <>
            <View style={shared.row}>
                {adding('door')}
                {adding('window')}
            </View>
            {wall.openings?.map(renderOpening)}
        </>
    );
}
