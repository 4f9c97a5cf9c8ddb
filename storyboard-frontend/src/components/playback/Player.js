import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shotAt, timecode, totalSeconds } from 'storyboard-core/board/timeline.js';
import { hasMove, takeAt } from 'storyboard-core/camera/move.js';
import Viewport from '../../stage/Viewport.js';
import { TOUCH_SIZE, palette } from '../../styles/theme.js';
import useMenu from '../../utilities/useMenu.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import { SPEEDS, usePlaybackSettings } from './playbackSettings.js';
import Screening from './Screening.js';
import usePlayhead from './usePlayhead.js';

const BAR_HEIGHT = 52;
const SCRUBBER_STEP = 0.25;

/** Plays a scene from the shot at `index`, each for its duration and with its move. */
export default function Player({ shots, index, size, onShow, onEnd }) {
    const durations = shots.map(({ take }) => take.camera.durationSec);
    const length = totalSeconds(durations);
    const { speed, runsOn } = usePlaybackSettings();
    const [stage, setStage] = useState(null);
    const [shownSeconds, setShownSeconds] = useState(() => totalSeconds(durations.slice(0, index)));
    const showMenu = useMenu();
    const { take } = shots[index];

    function show(seconds) {
        const moment = shotAt(durations, seconds);
        if (moment.index !== index) onShow(moment.index);
        else if (hasMove(take)) stage?.preview({ take: takeAt(take, moment.fraction) });
        setShownSeconds(Math.floor(seconds / SCRUBBER_STEP) * SCRUBBER_STEP);
    }
    const { isPlaying, toggle, scrub } = usePlayhead({
        start: shownSeconds,
        length,
        speed,
        onMove: show,
        onEnd: () => runsOn && onEnd(),
    });
    const chooseSpeed = () =>
        showMenu(
            'Speed',
            SPEEDS.map((value) => ({
                label: `${value}×`,
                onPress: () => usePlaybackSettings.setState({ speed: value }),
            })),
        );

    return (
        <>
            <Screening
                take={take}
                size={{ ...size, height: size.height - BAR_HEIGHT }}
                renderPicture={(room) => <Viewport take={take} style={room} onStage={setStage} />}
            />
            <View style={styles.bar}>
                <IconButton
                    icon={isPlaying ? 'pause' : 'play'}
                    label={isPlaying ? 'Pause' : 'Resume'}
                    color={palette.white}
                    onPress={toggle}
                />
                <Slider
                    aria-label="Time"
                    tapToSeek
                    maximumValue={length}
                    value={shownSeconds}
                    minimumTrackTintColor={palette.mint}
                    maximumTrackTintColor={palette.slate}
                    thumbTintColor={palette.mint}
                    style={styles.scrubber}
                    onSlidingStart={scrub}
                    onValueChange={(seconds) => isPlaying || scrub(seconds)}
                    onSlidingComplete={scrub}
                />
                <AppText variant="caption" color={palette.white} style={styles.time}>
                    {timecode(shownSeconds)} / {timecode(length)}
                </AppText>
                <Button
                    look="plain"
                    label={`${speed}×`}
                    aria-label={`Speed ${speed}×`}
                    style={styles.speed}
                    onPress={chooseSpeed}
                />
                <IconButton
                    captioned
                    role="checkbox"
                    aria-checked={runsOn}
                    icon={runsOn ? 'playlist-check' : 'playlist-play'}
                    label="Run on"
                    color={runsOn ? palette.mint : palette.white}
                    onPress={() => usePlaybackSettings.setState({ runsOn: !runsOn })}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
    scrubber: { flex: 1, height: TOUCH_SIZE },
    time: { width: 74, textAlign: 'center' },
    speed: { width: 52, paddingHorizontal: 0 },
});
