import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** `tabs` are `{ value, label }`. They share the width, and scroll when they do not fit. */
export default function Tabs({ tabs, value, onChange, style }) {
    const scroller = useRef(null);
    const [width, setWidth] = useState(0);
    const [middles, setMiddles] = useState({});
    // With the chosen tab in the middle, those beyond it come into sight.
    const offset = width && Math.max(0, (middles[value] ?? 0) - width / 2);
    useEffect(() => {
        scroller.current.scrollTo({ x: offset });
    }, [offset]);
    const noteMiddle = (tab, { x, width: length }) => setMiddles((known) => ({ ...known, [tab]: x + length / 2 }));
    return (
        <View
            role="tablist"
            style={[styles.bar, style]}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            <ScrollView
                ref={scroller}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.row}
            >
                {tabs.map((tab) => (
                    <Touchable
                        key={tab.value}
                        role="tab"
                        aria-selected={tab.value === value}
                        label={tab.label}
                        style={[styles.tab, tab.value === value && styles.current]}
                        onLayout={({ nativeEvent }) => noteMiddle(tab.value, nativeEvent.layout)}
                        onPress={() => onChange(tab.value)}
                    >
                        <AppText
                            variant="strong"
                            color={tab.value === value ? palette.deepCrimson : palette.slate}
                            style={styles.text}
                        >
                            {tab.label}
                        </AppText>
                    </Touchable>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderBottomWidth: 1, borderColor: palette.line },
    row: { flexGrow: 1 },
    tab: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 9,
        borderBottomWidth: 3,
        borderColor: 'transparent',
    },
    current: { borderColor: palette.crimson },
    text: { fontSize: 15 },
});
