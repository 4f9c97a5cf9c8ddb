import { useMemo } from 'react';
import { Image } from 'react-native';
import { dataUri } from '../../utilities/dataUri.js';

/** A JPEG's `bytes` on a page that is to be captured. */
export default function PageFrame({ bytes, width, height, onLoad, onError }) {
    const source = useMemo(() => ({ uri: dataUri(bytes, 'image/jpeg') }), [bytes]);
    return <Image source={source} fadeDuration={0} style={{ width, height }} onLoad={onLoad} onError={onError} />;
}
