import { StyleSheet, View } from 'react-native';
import Chips from '../Chips.js';

/** A line of chips above a picture grid. */
export default function ChipBar(props) {
    return (
        <View style={styles.bar}>
            <Chips scrolls {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: 8, paddingTop: 8 },
});
