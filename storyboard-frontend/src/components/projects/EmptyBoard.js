import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../styles/theme.js';

function Person({ x, y, scale, color = palette.crimson }) {
    return (
        <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
            <Circle cy={-25} r={7} />
            <Path d="M-13 0v-5a11 11 0 0 1 11-11h4a11 11 0 0 1 11 11v5z" />
        </G>
    );
}

function Frame({ x, y, children }) {
    return (
        <G transform={`translate(${x} ${y})`}>
            <Rect width={112} height={66} rx={6} fill={palette.mint} />
            {children}
            <Rect width={112} height={66} rx={6} fill="none" stroke={palette.charcoal} strokeWidth={3} />
        </G>
    );
}

/** A wide, an over-the-shoulder, a close-up, and the frame still to be drawn. */
export default function EmptyBoard() {
    return (
        <Svg aria-hidden width={240} height={148} viewBox="0 0 240 148">
            <Frame x={2} y={2}>
                <Path d="M0 66V50l26-22 20 16 22-24 44 32v14z" fill={palette.white} />
                <Person x={48} y={66} scale={0.6} color={palette.charcoal} />
                <Person x={68} y={66} scale={0.6} />
            </Frame>
            <Frame x={126} y={2}>
                <Person x={76} y={66} scale={1.3} />
                <Person x={30} y={66} scale={1.85} color={palette.charcoal} />
            </Frame>
            <Frame x={2} y={80}>
                <Circle cx={46} cy={29} r={19} fill={palette.crimson} />
                <Path d="M14 66a32 16 0 0 1 64 0z" fill={palette.crimson} />
            </Frame>
            <Rect
                x={126}
                y={80}
                width={112}
                height={66}
                rx={6}
                fill="none"
                stroke={palette.slate}
                strokeWidth={2}
                strokeDasharray="6 6"
            />
        </Svg>
    );
}
