import { strToU8 } from 'fflate';
import { StyleSheet, TextInput, View } from 'react-native';
import { fileOfBytes } from 'storyboard-core/screenplay/formats/boardFrames.js';
import { palette, shared } from '../../styles/theme.js';
import Button from '../Button.js';

/** Pasted text is read like a file, and kept like one. */
export default function PasteScript({ text, onChange, onRead }) {
    const read = () => onRead({ name: 'Pasted script.txt', ...fileOfBytes(strToU8(text)) });
    return (
        <View style={[shared.page, shared.fill]}>
            <TextInput
                aria-label="Script text"
                placeholder="Select all the text of your script, copy it, and paste it here."
                placeholderTextColor={palette.slate}
                multiline
                autoFocus
                autoCorrect={false}
                style={[shared.input, shared.fill, styles.text]}
                value={text}
                onChangeText={onChange}
            />
            <Button label="Read text" disabled={text.trim() === ''} onPress={read} />
        </View>
    );
}

const styles = StyleSheet.create({
    text: { textAlignVertical: 'top' },
});
