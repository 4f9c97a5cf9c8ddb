import Painter from './Painter.js';
import { frameRectOf, outlookOf, viewOf } from './views.js';

// The palette's stage charcoal.
const SURROUND = '#221E24';
// Drawn pixels to the point, at most. Finer than this cannot be seen, and costs a phone its frame rate.
const DENSITY = 2;
// A moving picture is drawn this much coarser than one at rest.
const QUICK_SCALE = 0.75;

/** Draws a stage's frames on one GL context: the main view, the overlay and the inset. */
export default class Monitor {
    constructor(renderer, assets, onAssetLoaded) {
        this.renderer = renderer;
        this.painter = new Painter(renderer, assets, () => {
            this.inset = null;
            onAssetLoaded();
        });
    }

    draw({ take, outlook, rect, size, selection, overlay, inset, isFine }) {
        const { renderer, painter } = this;
        const fromBottom = ({ x, y, width, height }) => [x, size.height - y - height, width, height];
        const scale = Math.min(renderer.getPixelRatio(), DENSITY) * (isFine ? 1 : QUICK_SCALE);
        painter.setTake(take);
        const insetPicture = inset && this.insetPicture(take, inset, scale, isFine);

        renderer.setRenderTarget(null);
        renderer.setClearColor(SURROUND, take.isSeeThrough ? 0 : 1);
        renderer.clear();
        painter.draw(viewOf(outlook, rect, { name: 'main', scale, isFine, selection }), { rect: fromBottom(rect) });
        if (overlay.children[0].children.some(({ visible }) => visible)) renderer.render(overlay, outlook.camera);
        if (insetPicture) painter.finisher.copy(insetPicture.target, { rect: fromBottom(insetPicture.rect) });
    }

    /** The inset is kept as a picture, so that orbiting only copies it. */
    insetPicture(take, inset, scale, isFine) {
        const kept = this.inset;
        if (kept?.take === take && kept.key === inset.key && (kept.isFine || !isFine)) return kept;
        const frame = frameRectOf(take, inset.viewpoint, { width: inset.width, height: inset.height });
        const rect = { ...frame, x: inset.x + frame.x, y: inset.y + frame.y };
        const outlook = outlookOf(take, inset.viewpoint, rect.width / rect.height);
        const view = viewOf(outlook, rect, { name: 'inset', scale: isFine ? DENSITY : scale, isFine });
        const target = this.painter.finisher.target(`inset picture ${isFine}`, view.width, view.height);
        this.painter.draw(view, { target });
        return (this.inset = { take, key: inset.key, isFine, target, rect });
    }

    dispose() {
        this.painter.dispose();
    }
}
