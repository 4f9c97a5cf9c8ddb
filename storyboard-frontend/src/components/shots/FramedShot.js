import { View } from 'react-native';
import { letterbox } from 'storyboard-core/camera/lens.js';
import ShotPicture from '../../stage/ShotPicture.js';
import MoveArrows from '../camera/MoveArrows.js';

/** A take's picture with the arrows of its move, as large as its ratio allows within `width` and `height`. */
export default function FramedShot({ take, width, height, pixels }) {
    const frame = letterbox({ width, height }, take.camera.aspect);
    const size = { width: frame.width, height: frame.height };
    return (
        <View style={size}>
            <ShotPicture take={take} width={pixels} style={size} />
            <MoveArrows take={take} {...size} />
        </View>
    );
}
