import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import FramedShot from '../shots/FramedShot.js';
import Screening from './Screening.js';

const BAR_HEIGHT = 44;

/** One shot at a time, turned by a swipe or the arrows. */
export default function ShotPager({ shots, index, size: { width, height }, onShow }) {
    const list = useRef(null);
    const scrolledTo = useRef(index);
    useEffect(() => {
        if (scrolledTo.current !== index) list.current.scrollToIndex({ index, animated: false });
    }, [index]);
    const follow = ({ nativeEvent }) => {
        scrolledTo.current = Math.max(0, Math.min(shots.length - 1, Math.round(nativeEvent.contentOffset.x / width)));
        onShow(scrolledTo.current);
    };
    const renderShot = ({ item: { take } }) => (
        <Screening
            take={take}
            size={{ width, height: height - BAR_HEIGHT }}
            renderPicture={(room) => <FramedShot take={take} pixels={1280} {...room} />}
        />
    );
    return (
        <>
            <FlatList
                key={width}
                ref={list}
                testID="shot-pager"
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                data={shots}
                renderItem={renderShot}
                getItemLayout={(_, place) => ({ index: place, length: width, offset: width * place })}
                initialScrollIndex={index}
                initialNumToRender={1}
                windowSize={3}
                onScroll={follow}
            />
            <View style={styles.bar}>
                <IconButton
                    icon="chevron-left"
                    label="Previous shot"
                    color={palette.white}
                    disabled={index === 0}
                    onPress={() => onShow(index - 1)}
                />
                <AppText color={palette.white}>
                    {index + 1} of {shots.length}
                </AppText>
                <IconButton
                    icon="chevron-right"
                    label="Next shot"
                    color={palette.white}
                    disabled={index === shots.length - 1}
                    onPress={() => onShow(index + 1)}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
});
