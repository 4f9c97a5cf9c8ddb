import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Its children side by side where there is room, as on a phone on its side, and otherwise one under another. */
export default function Columns({ children }) {
    return (
        <View style={styles.columns}>
            {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
    column: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 16 },
});
