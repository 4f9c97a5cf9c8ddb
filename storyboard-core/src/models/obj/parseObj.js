import NumberList from '../NumberList.js';
import { damaged, refuseOverTriangles } from '../refusals.js';
import { eachStatement, numberOf } from '../text.js';
import { restOf } from './materials.js';

const NO_COLOR = -1;

/** From 0, or -1 if absent. A negative index counts back from the last one written. */
function indexOf(written, list) {
    const number = Number(written || 0);
    return number < 0 ? list.length / 3 + number : number - 1;
}

/**
 * An OBJ file's lists, three numbers to an entry. A corner is a position, uv and normal index; a face is its first
 * corner, its corner count and its place in `materialNames`. `loosePoints` indexes the positions of points and lines.
 */
export async function parseObj(bytes, work) {
    const [colors, uvs, normals] = [0, 1, 2].map(() => new NumberList(Float32Array));
    const [corners, faces, loosePoints] = [0, 1, 2].map(() => new NumberList(Int32Array));
    const positions = new NumberList(Float64Array);
    const materialPlaces = new Map([[null, 0]]);
    const libraryLines = new Set();
    let material = 0;
    let triangles = 0;
    let brightest = 1;

    const push = (list, words, at) =>
        list.pushThree(numberOf(words[at]), numberOf(words[at + 1]), numberOf(words[at + 2]));
    const pushLoose = (words) => {
        for (const word of words.slice(1)) {
            const at = loosePoints.extend(1);
            loosePoints.array[at] = indexOf(word.split('/')[0], positions);
        }
    };
    const readers = new Map(
        Object.entries({
            v(words, line, lineNumber) {
                push(positions, words, 1);
                const [points, end] = [positions.array, positions.length];
                if (!Number.isFinite(points[end - 3] + points[end - 2] + points[end - 1])) {
                    throw damaged(`line ${lineNumber} is not a point of three numbers`);
                }
                if (words.length < 7) return colors.pushThree(NO_COLOR, NO_COLOR, NO_COLOR);
                push(colors, words, 4);
                if (words.slice(4, 7).some((word) => numberOf(word) > 1.5)) brightest = 255;
            },
            vt: (words) => push(uvs, words, 1),
            vn: (words) => push(normals, words, 1),
            f(words, line, lineNumber) {
                if (words.length < 4) return;
                refuseOverTriangles((triangles += words.length - 3));
                faces.pushThree(corners.length / 3, words.length - 1, material);
                for (let at = 1; at < words.length; at += 1) {
                    const parts = words[at].split('/');
                    const position = indexOf(parts[0], positions);
                    if (!(position >= 0 && position < bytes.length)) throw damaged(`line ${lineNumber} is not a face`);
                    corners.pushThree(position, indexOf(parts[1], uvs), indexOf(parts[2], normals));
                }
            },
            l: pushLoose,
            p: pushLoose,
            usemtl(words, line) {
                if (!materialPlaces.has(restOf(line))) materialPlaces.set(restOf(line), materialPlaces.size);
                material = materialPlaces.get(restOf(line));
            },
            mtllib: (words, line) => restOf(line) && libraryLines.add(restOf(line)),
        }),
    );
    await eachStatement(bytes, work, (words, line, lineNumber) => readers.get(words[0])?.(words, line, lineNumber));
    const names = { materialNames: [...materialPlaces.keys()], libraryLines: [...libraryLines] };
    return { positions, colors, brightest, uvs, normals, corners, faces, loosePoints, ...names };
}
