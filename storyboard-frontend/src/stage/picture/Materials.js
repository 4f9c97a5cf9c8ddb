import { BufferGeometry, Color, DoubleSide, Float32BufferAttribute, FrontSide, Mesh, ShaderMaterial } from 'three';
import { CASTER_FRAGMENT, CASTER_VERTEX, SURFACE_FRAGMENT, SURFACE_VERTEX } from './shaders/surface.js';

export const uniformsOf = (values) =>
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));

/** One triangle that covers the view. */
export function screenMesh(material) {
    const corners = new Float32BufferAttribute([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3);
    const mesh = new Mesh(new BufferGeometry().setAttribute('position', corners), material);
    mesh.frustumCulled = false;
    return mesh;
}

/** Makes the set's materials, which all share one table of light, and frees them together. */
export default class Materials {
    constructor(lightUniforms) {
        this.lightUniforms = lightUniforms;
        this.made = new Set();
        this.hasLamps = false;
    }

    make({ uniforms, ...options }) {
        const material = new ShaderMaterial({ ...options, uniforms: { ...this.lightUniforms, ...uniforms } });
        this.made.add(material);
        return material;
    }

    /** A `surface` to be seen and a `caster` for shadow maps, with the `uniforms` that they share. */
    skin(defines = {}, ownUniforms = {}, options = {}) {
        const uniforms = { ...uniformsOf({ baseColor: new Color(1, 1, 1), isSelected: 0 }), ...ownUniforms };
        const isBlended = Boolean(defines.GLASS || defines.BLENDED || defines.SHADOW_ONLY);
        const surface = this.make({
            defines: { ...defines, LAMPS: this.hasLamps },
            uniforms,
            vertexShader: SURFACE_VERTEX,
            fragmentShader: SURFACE_FRAGMENT,
            vertexColors: !defines.GROUND,
            transparent: isBlended,
            premultipliedAlpha: isBlended,
            depthWrite: !defines.GLASS,
            side: defines.TEXTURED ? DoubleSide : FrontSide,
            forceSinglePass: true,
            ...options,
        });
        const caster = this.make({
            defines,
            uniforms,
            vertexShader: CASTER_VERTEX,
            fragmentShader: CASTER_FRAGMENT,
            colorWrite: false,
            side: surface.side,
        });
        return { surface, caster, uniforms };
    }

    /** The lamps' code makes a surface's shader twice as large, so a set with no lamp goes without it. */
    setHasLamps(hasLamps) {
        if (hasLamps === this.hasLamps) return;
        this.hasLamps = hasLamps;
        for (const material of this.made) {
            if (!('LAMPS' in material.defines)) continue;
            material.defines.LAMPS = hasLamps;
            material.needsUpdate = true;
        }
    }

    free({ surface, caster }) {
        for (const material of [surface, caster]) {
            material.dispose();
            this.made.delete(material);
        }
    }

    dispose() {
        for (const material of this.made) material.dispose();
    }
}
