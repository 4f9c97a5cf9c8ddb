import { BufferGeometry, CapsuleGeometry, Color, Float32BufferAttribute } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { BIND_POSE, BONE_INDEX } from './skeleton.js';

// PLACEHOLDER until the baked meshes land.
export default class FigureGeometry extends BufferGeometry {
    constructor(look) {
        super();
        const limbs = ['left', 'right'].flatMap((s) => [
            [s + 'UpperArm', 0.05, -0.28],
            [s + 'Forearm', 0.04, -0.33],
            [s + 'Thigh', 0.075, -0.42],
            [s + 'Shin', 0.055, -0.44],
        ]);
        this.copy(
            mergeGeometries(
                [['head', 0.1, 0.1], ['spine', 0.14, 0.3], ...limbs].map(([bone, radius, length]) => {
                    const { position, rotation } = BIND_POSE[bone];
                    const part = new CapsuleGeometry(radius, Math.abs(length))
                        .translate(0, length / 2, 0)
                        .applyQuaternion(rotation)
                        .translate(...position);
                    const fill = (name, value) =>
                        part.setAttribute(
                            name,
                            new Float32BufferAttribute(
                                Array(part.attributes.position.count).fill(value).flat(),
                                value.length,
                            ),
                        );
                    fill('color', new Color(bone === 'head' ? look.skinColor : look.clothingColor).toArray());
                    fill('skinIndex', [BONE_INDEX[bone], 0, 0, 0]);
                    return fill('skinWeight', [1, 0, 0, 0]);
                }),
            ),
        );
    }

    showExpression() {}
}
