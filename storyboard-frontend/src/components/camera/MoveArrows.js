import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { arrowPath, moveArrows } from 'storyboard-core/camera/moveArrows.js';
import { palette } from '../../styles/theme.js';

const FILLS = { camera: palette.white, actor: palette.mint };

/** A shot's move, drawn over a picture of its first frame that is `width` by `height`. */
export default function MoveArrows({ take, width, height }) {
    const arrows = moveArrows(take);
    if (!arrows.length) return null;
    return (
        <Svg aria-hidden testID="move-arrows" width={width} height={height} style={styles.over}>
            {arrows.map((arrow, index) => (
                <Path
                    key={index}
                    d={arrowPath(arrow, { width, height })}
                    fill={FILLS[arrow.kind]}
                    stroke={palette.charcoal}
                    strokeWidth={Math.max(0.5, width / 400)}
                />
            ))}
        </Svg>
    );
}

const styles = StyleSheet.create({
    over: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
