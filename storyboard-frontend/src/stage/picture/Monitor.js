import Painter from './Painter.js';
import { frameRectOf, outlookOf, viewOf } from './views.js';

// The palette's stage charcoal.
const SURROUND = '#221E24';
// Drawn pixels to the point, at most. Finer than this cannot be seen, and costs a phone its frame rate.
const DENSITY = 2;
const MOVING_DENSITY = 1.4;

// A refusal means that an asset has not reached this device yet. The set is drawn without it meanwhile.
export const reportFault = (error) => error.name !== 'Refusal' && console.error(error);

/** Draws a stage's frames on one GL context: the main view, the overlay and the inset. */
export default class Monitor {
    constructor(renderer, assets, onAssetLoaded) {
        this.renderer = renderer;
        this.painter = new Painter(renderer, assets, () => {
            this.inset = null;
            onAssetLoaded();
        });
    }

    /** Returns whether the inset or the shadows were left behind, and want another frame. */
    draw({ take, outlook, rect, size, selection, overlay, inset, isFine }) {
        const { renderer, painter } = this;
        const fromBottom = ({ x, y, width, height }) => [x, size.height - y - height, width, height];
        const scale = Math.min(renderer.getPixelRatio(), isFine ? DENSITY : MOVING_DENSITY);
        const view = viewOf(outlook, rect, { name: 'main', scale, isFine, selection });
        painter.setTake(take);
        if (isFine) painter.loadAssets().catch(reportFault);
        const isBehind = this.catchUp(take, inset, view);

        renderer.setRenderTarget(null);
        renderer.setClearColor(SURROUND, take.isSeeThrough ? 0 : 1);
        renderer.clear();
        painter.draw(view, { rect: fromBottom(rect) });
        if (overlay.children[0].children.some(({ visible }) => visible)) renderer.render(overlay, outlook.camera);
        if (inset) painter.finisher.copy(this.inset.target, { rect: fromBottom(this.inset.rect) });
        return isBehind;
    }

    /** Shadows and the inset each cost a pass over the set, so while it moves they take a frame each in turn. */
    catchUp(take, inset, view) {
        const { painter } = this;
        const isInsetBehind = () =>
            Boolean(inset) && (this.inset?.take !== take || (view.isFine && !this.inset.isFine));
        const isInsetsTurn = !view.isFine && this.drewShadows && isInsetBehind();
        this.drewShadows = !isInsetsTurn && painter.drawShadows(view);
        const hasInsetMoved = inset && this.inset?.key !== inset.key;
        if (hasInsetMoved || (isInsetBehind() && (view.isFine || !this.drewShadows))) this.drawInset(take, inset, view);
        return isInsetBehind() || painter.shadows.areBehind();
    }

    /** The inset is kept as a picture, so that orbiting only copies it. */
    drawInset(take, inset, { scale, isFine }) {
        const frame = frameRectOf(take, inset.viewpoint, { width: inset.width, height: inset.height });
        const rect = { ...frame, x: inset.x + frame.x, y: inset.y + frame.y };
        const outlook = outlookOf(take, inset.viewpoint, rect.width / rect.height);
        const view = viewOf(outlook, rect, { name: 'inset', scale: isFine ? DENSITY : scale, isFine });
        const target = this.painter.finisher.target(`inset picture ${isFine}`, view.width, view.height);
        this.painter.draw(view, { target });
        this.inset = { take, key: inset.key, isFine, target, rect };
    }

    dispose() {
        this.painter.dispose();
    }
}
