import { aspectRatio } from 'storyboard-core/camera/lens.js';
import Painter from './Painter.js';
import { catalogueOutlook, outlookOf, viewOf } from './views.js';
import { watermarkMask, watermarkRect } from './watermark.js';

const SUPERSAMPLING = 2;
// An export is drawn at one and a half times its size. Twice would cost nearly double the time and memory.
const LARGEST_TARGET = 2880;

/**
 * Makes stills, one at a time, on a `surface` of its own: `{ renderer, decodeImage, fit(pixels),
 * capture(size, format, draw), close() }`.
 */
export default class Darkroom {
    constructor(surface) {
        this.surface = surface;
        this.painter = new Painter(surface.renderer, {
            read: (hash) => this.readAsset(hash),
            decodeImage: surface.decodeImage,
        });
    }

    async develop(take, { width, ratio = aspectRatio(take.camera.aspect), format = 'jpeg', watermark, readAsset }) {
        const { painter, surface } = this;
        const size = { width: surface.fit(width), height: surface.fit(width / ratio) };
        this.readAsset = readAsset;
        painter.setTake(take);
        await painter.loadAssets();

        const shape = size.width / size.height;
        const outlook = take.isCatalogue ? catalogueOutlook(take, shape) : outlookOf(take, { mode: 'camera' }, shape);
        const scale = Math.min(SUPERSAMPLING, LARGEST_TARGET / Math.max(size.width, size.height));
        const view = viewOf(outlook, size, { name: 'still', scale, isFine: true });
        const bytes = await surface.capture(size, format, (target) => {
            painter.drawShadows(view);
            painter.draw(view, { target, rect: [0, 0, size.width, size.height] });
            if (watermark)
                painter.finisher.stamp((this.mask ??= watermarkMask()), { target, rect: watermarkRect(size) });
        });
        return { bytes, ...size };
    }

    close() {
        this.mask?.dispose();
        this.painter.dispose();
        this.surface.close();
    }
}
