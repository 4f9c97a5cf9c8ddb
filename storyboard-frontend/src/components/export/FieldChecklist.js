import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BOARD_FIELDS, USUAL_FIELDS } from 'storyboard-core/board/fields.js';
import CheckRow from '../CheckRow.js';
import Field from '../Field.js';

export default function FieldChecklist({ control, isTable }) {
    const { value: chosen, onChange } = useController({ control, name: 'fields' }).field;
    const toggle = (id, isChosen) => onChange(isChosen ? [...chosen, id] : chosen.filter((other) => other !== id));
    return (
        <Field label="Shot data">
            {!isTable && (
                <CheckRow
                    label="Camera view only"
                    checked={!chosen.length}
                    onChange={(isBare) => onChange(isBare ? [] : USUAL_FIELDS)}
                />
            )}
            <View style={styles.grid}>
                {BOARD_FIELDS.filter(({ id }) => !isTable || (id !== 'plan' && id !== 'number')).map(
                    ({ id, label }) => (
                        <CheckRow
                            key={id}
                            label={label}
                            checked={chosen.includes(id)}
                            style={styles.field}
                            onChange={(isChosen) => toggle(id, isChosen)}
                        />
                    ),
                )}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    field: { width: '50%' },
});
