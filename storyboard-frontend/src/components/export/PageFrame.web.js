import { useEffect, useEffectEvent, useRef } from 'react';

/** A canvas, since a browser keeps hundreds of megabytes of the images that it has shown, decoded at full size. */
export default function PageFrame({ bytes, width, height, onLoad, onError }) {
    const canvas = useRef(null);
    const [resizeWidth, resizeHeight] = [width, height].map((side) => Math.round(side * window.devicePixelRatio));
    const draw = useEffectEvent(() => {
        const context = canvas.current.getContext('2d');
        createImageBitmap(new Blob([bytes]), { resizeWidth, resizeHeight, resizeQuality: 'high' })
            .then((bitmap) => {
                context.drawImage(bitmap, 0, 0, resizeWidth, resizeHeight);
                bitmap.close();
            })
            .then(onLoad, onError);
    });
    useEffect(() => draw(), [bytes]);
    return <canvas ref={canvas} width={resizeWidth} height={resizeHeight} style={{ width, height }} />;
}
