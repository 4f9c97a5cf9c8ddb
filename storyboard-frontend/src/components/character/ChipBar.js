import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/theme.js';
import Chips from '../Chips.js';

/** A line of chips above a picture grid, with any `children` beside it. */
export default function ChipBar({ children, ...chips }) {
    return (
        <View style={[styles.bar, children && shared.row]}>
            <Chips scrolls={!children} {...chips} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: 8, paddingTop: 8 },
});
