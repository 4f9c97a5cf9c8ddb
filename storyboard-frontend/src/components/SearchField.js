import { StyleSheet, TextInput, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

export default function SearchField({ label, value, onChange, autoFocus, style }) {
    return (
        <View style={[styles.box, style]}>
            <Icon name="magnify" size={20} color={palette.slate} />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={palette.slate}
                autoFocus={autoFocus}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={[shared.input, styles.input]}
                value={value}
                onChangeText={onChange}
            />
            {value !== '' && <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 10,
        borderRadius: 5,
        backgroundColor: palette.field,
    },
    input: { flex: 1, minWidth: 0, paddingHorizontal: 8 },
});
