import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDFDocument } from 'pdf-lib';
import { Image } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { boardPage } from 'storyboard-core/board/boardPage.js';
import { duplicateShot } from 'storyboard-core/project/shotEdits.js';
import PagePicture from '../../src/components/export/PagePicture.js';
import { renderStill } from '../../src/stage/stills.js';
import { library } from '../../src/storage/library.js';
import { runExport } from '../../src/utilities/export/runExport.js';
import { explainRefusedPermission } from '../../src/utilities/permissions.js';
import { createProject, renderScreen } from './harness/renderScreen.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));
jest.mock('../../src/stage/stills.js', () => ({
    renderStill: jest.fn(async () => ({ bytes: Uint8Array.of(1, 2, 3) })),
}));
jest.mock('../../src/utilities/permissions.js');

const SHOT_COUNT = 14;
const printed = () => new File(Paths.cache, 'printed.pdf');
let session;

async function printBlankPages({ html, width, height }) {
    const pdf = await PDFDocument.create();
    html.match(/<section>/g).forEach(() => pdf.addPage([width, height]));
    printed().write(await pdf.save());
    return { uri: printed().uri };
}

function exportProject(choices) {
    const usual = { target: 'share', format: 'pdf', perPage: 4, paper: 'a4', fields: [], scope: {} };
    return runExport({ ...usual, session, onProgress() {}, signal: new AbortController().signal, ...choices });
}

beforeAll(async () => {
    const { projectId, sceneId, shotId } = await createProject('Night/Ferry');
    session = await library.open(projectId);
    await session.withScenes([sceneId], async () => {
        for (let count = 2; count < SHOT_COUNT; count++)
            session.edit('Copy', (tx) => duplicateShot(tx, sceneId, shotId));
    });
});
afterAll(() => session.close());
beforeEach(() => {
    jest.clearAllMocks();
    printToFileAsync.mockImplementation(printBlankPages);
});

test('a PDF is shared as one file, and a print engine that loses the blanks gets the frames a page at a time', async () => {
    expect(await exportProject()).toBe(true);
    const batches = printToFileAsync.mock.calls.map(([options]) => options);
    const countsOf = (source) => batches.map(({ html }) => html.split(`src="data:image/${source}`).length - 1);
    expect(countsOf('bmp')).toEqual([SHOT_COUNT, 0, 0, 0, 0]);
    expect(countsOf('jpeg;base64,AQID"')).toEqual([0, 4, 4, 4, 2]);
    expect(batches[0]).toMatchObject({ width: 842, height: 595, margins: { top: 0, left: 0 } });
    expect(renderStill.mock.calls.map(([, { watermark }]) => watermark)).toEqual(Array(SHOT_COUNT).fill(true));

    const [uri, { mimeType }] = shareAsync.mock.calls[0];
    expect([new File(uri).name, mimeType]).toEqual(['Night-Ferry.pdf', 'application/pdf']);
    expect((await PDFDocument.load(await new File(uri).bytes())).getPageCount()).toBe(4);
    expect(printed().exists).toBe(false);
});

test('an export that is cancelled on its last frame, or fails, shares nothing and leaves no file', async () => {
    const leftOver = () => new File(Paths.cache, 'shared', 'Night-Ferry.pdf').exists;
    const running = new AbortController();
    const onProgress = (done) => done === SHOT_COUNT - 1 && running.abort();
    expect(await exportProject({ signal: running.signal, onProgress })).toBe(false);
    expect(leftOver()).toBe(false);

    printToFileAsync.mockRejectedValue(new Error('No space left'));
    await expect(exportProject()).rejects.toThrow('No space left');
    expect(leftOver()).toBe(false);
    expect(shareAsync).not.toHaveBeenCalled();
});

test('a failure is explained in a dialog that waits to be read', async () => {
    printToFileAsync.mockRejectedValue(new Error('No space left on device'));
    await renderScreen('Export', await createProject());
    fireEvent.press(await screen.findByRole('button', { name: 'Export 2 shots' }));
    await screen.findByText('This device is full. Free some space and try again.');
    expect(screen.getByText('The export did not finish')).toBeTruthy();
    expect(screen.queryByText('Exporting')).toBeNull();
});

test('frames go to the photo library in order, with leave only to add', async () => {
    const choices = { target: 'photos', format: 'jpeg', perPage: 1 };
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await exportProject(choices)).toBe(false);
    expect(explainRefusedPermission).toHaveBeenCalled();
    expect(Asset.create).not.toHaveBeenCalled();

    await exportProject(choices);
    expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
    const files = Asset.create.mock.calls.map(([uri]) => new File(uri));
    expect(files).toHaveLength(SHOT_COUNT);
    expect([files[0], files.at(-1)].map(({ name }) => decodeURI(name))).toEqual([
        '01 1A.jpg',
        expect.stringMatching(/^14 1\w\.jpg$/),
    ]);
    expect(files.some(({ exists }) => exists)).toBe(false);
});

test('a page is captured once, when every frame on it has loaded', async () => {
    const shot = { bytes: Uint8Array.of(1, 2, 3), aspect: 1.77, facts: {} };
    const page = boardPage([shot, shot], { paper: 'a4', perPage: 2, fields: [] });
    const onCaptured = jest.fn();
    render(<PagePicture page={page} format="jpeg" onCaptured={onCaptured} onError={jest.fn()} />);
    const load = (place) => act(async () => fireEvent(screen.UNSAFE_getAllByType(Image)[place], 'load'));
    await load(0);
    await load(0);
    expect(captureRef).not.toHaveBeenCalled();
    await load(1);
    await waitFor(() => expect(onCaptured).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3)));
    expect(captureRef.mock.calls.map(([, options]) => options)).toMatchObject([{ format: 'jpg', result: 'base64' }]);
});
