import { blurAtInfinity, focusDistanceOf } from 'storyboard-core/camera/focus.js';
import {
    Camera,
    Color,
    DepthTexture,
    NoBlending,
    NormalBlending,
    ShaderMaterial,
    Vector2,
    WebGLRenderTarget,
} from 'three';
import { DAYLIGHT } from './daylight.js';
import { screenMesh, uniformsOf } from './Materials.js';
import { SCREEN_VERTEX } from './shaders/common.js';
import { BLUR_FRAGMENT, OCCLUSION_FRAGMENT, SHRINK_FRAGMENT } from './shaders/depthEffects.js';
import { COPY_FRAGMENT, WATERMARK_FRAGMENT, lastPassFragment } from './shaders/lastPass.js';

const BLUR_WIDTH = 640;
const OCCLUSION_WIDTH = 960;
// The palette's mint, as display values.
const OUTLINE_COLOR = new Color().setRGB(0.58, 1, 0.93);
const OUTLINE_POINTS = 1.7;
const FLAT_CAMERA = new Camera();

/** Turns a drawn scene into the finished picture: contact shading, depth of field, smoothing and the grade. */
export default class Finisher {
    constructor(renderer) {
        this.renderer = renderer;
        this.mesh = screenMesh();
        this.targets = new Map();
        this.passes = new Map();
        this.uniforms = uniformsOf({
            ...Object.fromEntries(
                ['texel', 'inverseDepth', 'viewSpread', 'focus'].map((name) => [name, new Vector2()]),
            ),
            ...{ colorMap: null, depthMap: null, occlusionMap: null, blurMap: null },
            ...{ outlineColor: OUTLINE_COLOR, outlineWidth: 0, styleAmount: 0, exposure: 1 },
        });
    }

    /** An 8-bit target that is kept under its name. */
    target(name, width, height, hasDepth = false) {
        let target = this.targets.get(name);
        if (target?.width !== width || target.height !== height) {
            target?.dispose();
            const depthTexture = hasDepth ? new DepthTexture(width, height) : null;
            target = new WebGLRenderTarget(width, height, { depthBuffer: hasDepth, depthTexture });
            this.targets.set(name, target);
        }
        return target;
    }

    /** `output` is `{ target, rect }`; no target means the screen. */
    run(name, describe, { target = null, rect }) {
        if (!this.passes.has(name)) {
            const options = { vertexShader: SCREEN_VERTEX, uniforms: this.uniforms, blending: NoBlending };
            this.passes.set(
                name,
                new ShaderMaterial({ ...options, depthTest: false, depthWrite: false, ...describe() }),
            );
        }
        this.mesh.material = this.passes.get(name);
        if (target) target.viewport.set(...(rect ?? [0, 0, target.width, target.height]));
        else this.renderer.setViewport(...rect);
        this.renderer.setRenderTarget(target);
        this.renderer.render(this.mesh, FLAT_CAMERA);
    }

    read(target) {
        this.uniforms.colorMap.value = target.texture;
        this.uniforms.texel.value.set(1 / target.width, 1 / target.height);
    }

    /** Runs a pass into a target no wider than `maxWidth`, and returns the target. */
    runSmall(name, fragmentShader, view, maxWidth) {
        const scale = Math.min(0.5, maxWidth / view.width);
        const target = this.target(
            `${view.name} ${name}`,
            Math.ceil(view.width * scale),
            Math.ceil(view.height * scale),
        );
        if (name !== 'occlusion') this.uniforms.texel.value.set(1 / target.width, 1 / target.height);
        this.run(name, () => ({ fragmentShader }), { target });
        return target;
    }

    /** The selection's outline takes three more samples a pixel, so it is looked for only in `outlineArea`, if given. */
    finish(drawn, view, take, output, outlineArea) {
        const { uniforms } = this;
        const { near, far, projectionMatrix, isPerspectiveCamera } = view.camera;
        const focusM = view.isFine && view.isPicture && focusDistanceOf(take);
        const styleId = (view.isPicture && take.scene.styleIntensity > 0 && take.scene.styleId) || null;
        const defines = {
            SMOOTH: view.isFine,
            OCCLUDED: view.isFine && isPerspectiveCamera === true,
            BLURRED: Boolean(focusM),
            OUTLINED: view.selection.size > 0 && !take.isSeeThrough,
            SEE_THROUGH: Boolean(take.isSeeThrough),
        };
        uniforms.depthMap.value = drawn.depthTexture;
        uniforms.inverseDepth.value.set(1 / near, 1 / far - 1 / near);
        uniforms.viewSpread.value.set(1 / projectionMatrix.elements[0], 1 / projectionMatrix.elements[5]);
        uniforms.outlineWidth.value = OUTLINE_POINTS * view.scale;
        uniforms.styleAmount.value = take.scene.styleIntensity / 100;
        uniforms.exposure.value = DAYLIGHT[take.scene.timeOfDay].exposure;
        this.read(drawn);
        if (defines.OCCLUDED) {
            uniforms.occlusionMap.value = this.runSmall('occlusion', OCCLUSION_FRAGMENT, view, OCCLUSION_WIDTH).texture;
        }
        if (focusM) {
            uniforms.focus.value.set(focusM, blurAtInfinity(take.camera, focusM));
            this.read(this.runSmall('shrink', SHRINK_FRAGMENT, view, BLUR_WIDTH));
            uniforms.blurMap.value = this.runSmall('blur', BLUR_FRAGMENT, view, BLUR_WIDTH).texture;
            this.read(drawn);
        }
        const isOutlinedApart = defines.OUTLINED && Boolean(outlineArea);
        if (isOutlinedApart) {
            this.runLast({ ...defines, OUTLINED: false }, styleId, output);
            this.renderer.setScissor(...outlineArea);
        }
        this.renderer.setScissorTest(isOutlinedApart);
        this.runLast(defines, styleId, output);
        this.renderer.setScissorTest(false);
    }

    runLast(defines, styleId, output) {
        const name = `last ${styleId} ${Object.values(defines)}`;
        this.run(name, () => ({ defines, fragmentShader: lastPassFragment(styleId) }), output);
    }

    copy(source, output) {
        this.read(source);
        this.run('copy', () => ({ fragmentShader: COPY_FRAGMENT }), output);
    }

    stamp(mask, output) {
        const blended = { blending: NormalBlending, transparent: true, premultipliedAlpha: true };
        this.uniforms.colorMap.value = mask;
        this.run('stamp', () => ({ fragmentShader: WATERMARK_FRAGMENT, ...blended }), output);
    }

    dispose() {
        for (const owned of [...this.targets.values(), ...this.passes.values(), this.mesh.geometry]) owned.dispose();
    }
}
