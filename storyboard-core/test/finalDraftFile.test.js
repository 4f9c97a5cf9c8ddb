import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { text as textOf } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { encodePicture, finalDraftWithFrames, newFinalDraftScript } from '../src/board/finalDraftFile.js';
import { LIMITS } from '../src/project/limits.js';
import { fileOfBytes, withoutFrames } from '../src/screenplay/formats/boardFrames.js';
import { decodeText, readScreenplayFile } from '../src/screenplay/readScreenplay.js';
import { picturesIn } from './support/finalDraftPictures.js';
import { anyStory, readText, storyOf } from './support/screenplays.js';

const MB = 1024 * 1024;
const MILL = newFinalDraftScript([{ displayNumber: '1', heading: 'INT. MILL - DAY', lines: [] }]);

const frameOf = (_, scriptIndex) => ({
    scriptIndex,
    pictureId: `id-${scriptIndex}`,
    aspect: 2.39,
    name: '</Image>"&.png',
});
const withFrames = (xml, pictures) => textOf(finalDraftWithFrames(xml, pictures.map(frameOf), pictures));

test('the PNG signature is encoded as Final Draft writes it', () => {
    const signature = Buffer.from('89504e470d0a1a0a', 'hex');
    assert.equal(Buffer.from(encodePicture(signature)).toString(), '7num;$5s6\\');
});

test('a new Final Draft script imports again, and its pictures decode to the bytes put in', async () => {
    const anyBytes = fc.oneof(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.uint8Array({ max: 1 }));
    const property = fc.asyncProperty(anyStory, fc.array(anyBytes), async (story, pictures) => {
        const scenes = story.map(({ heading, lines }, index) => ({
            heading,
            displayNumber: String(index + 1),
            lines: lines.map((line) => ({ ...line, kind: line.speaker ? 'dialogue' : 'action' })),
        }));
        const xml = await withFrames(newFinalDraftScript(scenes), pictures);
        assert.equal(XMLValidator.validate(xml), true);
        assert.deepEqual(storyOf(await readText(xml)), story);
        assert.deepEqual(
            picturesIn(xml),
            pictures.map((bytes) => Buffer.from(bytes)),
        );
    });
    await fc.assert(property, { seed: 8, numRuns: 50 });
});

for (const name of ['four-scenes', 'omitted-and-notes', 'split-runs', 'markup-in-text', 'heading-as-action']) {
    test(`${name}.fdx gains its frames and is otherwise unchanged`, async () => {
        const original = readFileSync(new URL(`screenplays/${name}.fdx`, import.meta.url), 'utf8');
        const xml = await withFrames(original, [Uint8Array.of(1), Uint8Array.of(2)]);
        const added = /\n {4}<Paragraph Alignment="Center"><Picture [^>]*><\/Paragraph>|<Images>.*<\/Images>\n/gs;
        assert.equal(xml.match(added).length, 3);
        assert.equal(xml.replace(added, ''), original);
        assert.deepEqual(storyOf(await readText(xml)), storyOf(await readText(original)));
    });
}

test('frames join the list of pictures that a script already has', async () => {
    for (const list of ['<Images/>', '<Images></Images>']) {
        const xml = await withFrames(MILL.replace('</FinalDraft>', `${list}$&`), [Uint8Array.of(7)]);
        assert.equal(xml.match(/<Images/g).length, 1);
        assert.deepEqual(picturesIn(xml), [Buffer.of(7)]);
    }
});

const PNG_OF_1920 = Buffer.from('89504e470d0a1a0a0000000d494844520000078000000438', 'hex');
const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const picture = (id) => `<Picture Height="243" Id="${id}" Width="432"/>`;
const image = (id, path) =>
    `<Image Id="${id}" Length="24" Path="${path}">${Buffer.from(encodePicture(PNG_OF_1920))}</Image>`;
const millWith = (paragraphs, images) =>
    MILL.replace('\n  </Content>', (end) => `${paragraphs}${end}<Images>${images}</Images>`);

// As like one of our frames as a writer's picture can be.
const ILLUSTRATED = millWith(
    `\n    <Paragraph Alignment="Center">${picture(UUID)}</Paragraph>`,
    `\n    ${image(UUID, '1A.png')}`,
);

const scriptIn = async (xml) => decodeText(await withoutFrames(fileOfBytes(Buffer.from(xml))));

test('exporting an imported board replaces its frames, and leaves the writer’s own picture', async () => {
    const kept = await scriptIn(await withFrames(ILLUSTRATED, [Uint8Array.of(1), Uint8Array.of(2)]));
    assert.equal(kept, ILLUSTRATED);
    const again = await withFrames(kept, [Uint8Array.of(3)]);
    assert.deepEqual(picturesIn(again), [PNG_OF_1920, Buffer.of(3)]);
    assert.equal(again.match(/<Picture /g).length, 2);
});

test('frames are left out wherever the file’s pieces are cut', async () => {
    const bytes = Buffer.from(await withFrames(ILLUSTRATED, [new Uint8Array(1500).fill(9), Uint8Array.of(2)]));
    const first = bytes.indexOf('<Content>');
    for (const length of [1, 7, 999, 1000, 1001]) {
        function* pieces() {
            yield bytes.subarray(0, first);
            for (let at = first; at < bytes.length; at += length) yield bytes.subarray(at, at + length);
        }
        assert.equal(decodeText(await withoutFrames({ size: bytes.length, pieces })), ILLUSTRATED);
    }
});

test('frames are known as release 1.0.0 wrote them, and once another program has laid the file out again', async () => {
    const released = millWith(
        `\n    <Paragraph Alignment="Center">${picture(UUID)}</Paragraph>`,
        `\n${image(UUID, '12A-B.png')}`,
    );
    assert.equal(await scriptIn(released), millWith('', ''));

    const typedBeside = (frame) => `\n<Paragraph Type="Action"><Text>Rain.</Text>${frame}</Paragraph>`;
    const saved = millWith(
        `\r\n    <Paragraph Type="General">\r\n ${picture('a')}\r\n <Text></Text>\r\n</Paragraph>${typedBeside(picture('b'))}`,
        ['a', 'b'].map((id) => `\r\n    <Image Path="3D Storyboard 1A.png" Id="${id}">\r\n~~\r\n</Image>`).join(''),
    );
    assert.equal(await scriptIn(saved), millWith(typedBeside(''), ''));
});

/** A file of `count` pictures of a megabyte each, made as it is read. */
function longFile(count, path, size = count * MB) {
    const [head, foot] = millWith('', '|').split('|');
    const data = Buffer.alloc(MB, '!');
    const file = {
        size,
        picturesRead: 0,
        *pieces() {
            yield Buffer.from(head);
            for (; file.picturesRead < count; file.picturesRead++) {
                yield* [Buffer.from(`<Image Id="${file.picturesRead}" Path="${path}">`), data, Buffer.from('</Image>')];
            }
            yield Buffer.from(foot);
        },
    };
    return file;
}

test('a feature’s board imports again, since the limit counts its script and not its frames', async () => {
    const { bytes, screenplay } = await readScreenplayFile(longFile(600, '3D Storyboard 1A.png'));
    assert.equal(decodeText(bytes), millWith('', ''));
    assert.equal(screenplay.scenes[0].heading, 'INT. MILL - DAY');
});

test('any other file over the limit is refused before much of it is read', async () => {
    const illustrated = longFile(600, 'photo.png');
    await assert.rejects(readScreenplayFile(illustrated), /limit is 20 MB/);
    assert.ok(illustrated.picturesRead < 30);
    await assert.rejects(readScreenplayFile(longFile(21, 'photo.png')), /limit is 20 MB/);

    const endless = longFile(600, '3D Storyboard 1A.png', LIMITS.framedScreenplayBytes + 1);
    await assert.rejects(readScreenplayFile(endless), /limit is 8 GB/);
    assert.equal(endless.picturesRead, 0);

    function* pieces() {
        yield Buffer.from('INT. MILL - DAY');
        assert.fail('read on');
    }
    await assert.rejects(readScreenplayFile({ size: LIMITS.screenplayBytes + 1, pieces }), /limit is 20 MB/);
});

test('a board that is cut off in a frame is refused as cut off', async () => {
    const xml = await withFrames(MILL, [new Uint8Array(4000).fill(9)]);
    await assert.rejects(readText(xml.slice(0, -2000)), /stops before its end/);
});
