import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { palette, shared } from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const GAP = 8;

/** A scrolling grid of `items`, each `{ id, name }`, with as many columns of at least `tileWidth` as fit. */
export default function PictureGrid({
    items,
    renderPicture,
    onPick,
    onHold,
    chosenId,
    tileWidth = 84,
    tileRatio = 1,
    ...list
}) {
    const [width, setWidth] = useState(0);
    const columns = Math.max(2, Math.floor((width - GAP) / (tileWidth + GAP)));
    const side = (width - GAP) / columns - GAP;
    const renderItem = ({ item }) => (
        <Touchable
            label={item.name}
            aria-selected={item.id === chosenId}
            style={{ width: side, marginLeft: GAP }}
            onPress={() => onPick(item)}
            onLongPress={onHold && (() => onHold(item))}
        >
            <View style={[styles.picture, { height: side / tileRatio }, item.id === chosenId && styles.chosen]}>
                {renderPicture(item)}
            </View>
            <AppText variant="caption" color={palette.charcoal} numberOfLines={2} style={styles.name}>
                {item.name}
            </AppText>
        </Touchable>
    );
    return (
        <View style={shared.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {width > 0 && (
                <FlatList
                    key={columns}
                    data={items}
                    extraData={chosenId}
                    numColumns={columns}
                    initialNumToRender={3}
                    windowSize={3}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.rows}
                    renderItem={renderItem}
                    {...list}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { flexGrow: 1, gap: GAP, paddingVertical: GAP },
    picture: {
        overflow: 'hidden',
        borderRadius: 20,
        borderWidth: 3,
        borderColor: palette.field,
        backgroundColor: palette.field,
    },
    chosen: { borderColor: palette.crimson },
    name: { marginTop: 2, fontSize: 12, textAlign: 'center' },
});
