import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sceneOf, scenesOf } from 'storyboard-core/project/selectors.js';
import ActionBar from '../components/ActionBar.js';
import Busy from '../components/Busy.js';
import SceneScreening from '../components/playback/SceneScreening.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { shared } from '../styles/theme.js';
import { useLoadedScene, useProject, useSessionState } from '../utilities/projectHooks.js';

const MODES = [
    { value: 'stack', icon: 'view-agenda-outline', label: 'All shots' },
    { value: 'single', icon: 'gesture-swipe-horizontal', label: 'One by one' },
    { value: 'play', icon: 'play-circle-outline', label: 'Play' },
];

export default function Playback({ navigation, route }) {
    const { sceneId } = route.params;
    const scene = useProject((parts) => sceneOf(parts, sceneId));
    const shotCounts = useSessionState((state) => state.shotCounts);
    const scenes = useProject(scenesOf).filter(({ id, omitted }) => id === sceneId || (shotCounts[id] && !omitted));
    const isLoaded = useLoadedScene(sceneId);
    const [mode, setMode] = useState(route.params.mode ?? 'stack');
    const [size, setSize] = useState(null);
    const isShort = useWindowDimensions().height < 500;

    const [previous, next] = [-1, 1].map((step) => scenes[scenes.indexOf(scene) + step]);
    const goTo = (other) => other && navigation.setParams({ sceneId: other.id });
    const actions = [
        {
            icon: 'skip-previous',
            label: 'Previous',
            'aria-label': 'Previous scene',
            disabled: !previous,
            onPress: () => goTo(previous),
        },
        ...MODES.map(({ value, ...button }) => ({
            ...button,
            role: 'radio',
            'aria-checked': mode === value,
            isCurrent: mode === value,
            onPress: () => setMode(value),
        })),
        { icon: 'skip-next', label: 'Next', 'aria-label': 'Next scene', disabled: !next, onPress: () => goTo(next) },
    ];

    return (
        <ScreenFrame
            dark
            title={scene ? `Scene ${scene.displayNumber}` : 'This scene is gone'}
            subtitle={scene?.heading}
            {...(isShort ? { actions } : { footer: <ActionBar actions={actions} /> })}
        >
            <View
                style={shared.fill}
                onLayout={({ nativeEvent: { layout } }) =>
                    layout.width && setSize({ width: layout.width, height: layout.height })
                }
            >
                {isLoaded && size ? (
                    <SceneScreening
                        key={sceneId}
                        sceneId={sceneId}
                        mode={mode}
                        size={size}
                        onMode={setMode}
                        onEnd={() => goTo(next)}
                    />
                ) : (
                    scene && <Busy />
                )}
            </View>
        </ScreenFrame>
    );
}
