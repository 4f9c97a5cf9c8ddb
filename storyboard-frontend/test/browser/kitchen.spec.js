import { drag, expect, pointOf, saveScreenshot, tap, test } from './harness/index.js';
import {
    button,
    choice,
    field,
    handle,
    nextFrames,
    openEmptyScene,
    placeCharacter,
    placeProp,
    shotTile,
    type,
} from './support/editor.js';

// PICTURE_SCALE=2 gives screenshots sharp enough for the docs.
test.use({ deviceScaleFactor: Number(process.env.PICTURE_SCALE ?? 1) });

const FIRST_CAMERA_Z = 5;

/** Reads the plan as a person would, from its scale bar and the camera. Returns `at(x, z)`, a point on the screen. */
async function readPlan(page) {
    const camera = await handle(page, 'Move camera');
    const scaleBar = page.getByRole('img', { name: /^Scale bar/ });
    const { width } = await scaleBar.locator('div').first().boundingBox();
    const perMetre = width / parseFloat(await scaleBar.innerText());
    return (x, z) => ({ x: camera.x + x * perMetre, y: camera.y + (z - FIRST_CAMERA_Z) * perMetre });
}

async function inspect(page, values) {
    await button(page, 'Edit').tap();
    for (const [name, value] of Object.entries(values)) await type(page, name, String(value));
}

async function furnish(page, name, x, z, more) {
    await placeProp(page, name);
    await inspect(page, { 'Across (X)': x, 'Forward (Z)': z, ...more });
    await button(page, 'Close').tap();
}

/** Where the selected object is, by its typed values, and the values themselves. */
async function placeOfSelected(page) {
    await button(page, 'Edit').tap();
    const read = async (name) => parseFloat(await field(page, name).inputValue());
    const place = { x: await read('Across (X)'), y: await read('Up (Y)'), z: await read('Forward (Z)') };
    await button(page, 'Close').tap();
    return place;
}

async function slideSelected(page, at, toX, toZ) {
    const { x, z } = await placeOfSelected(page);
    await drag(page, await handle(page, 'Move'), { dx: at(toX, toZ).x - at(x, z).x, dy: at(toX, toZ).y - at(x, z).y });
}

async function castAs(page, figure, name) {
    await placeCharacter(page, figure);
    await inspect(page, { Name: name });
    await button(page, 'Close').tap();
}

async function shoot(page, ...choices) {
    for (const name of choices) await choice(page, name).first().tap();
    await button(page, 'New shot').tap();
}

test('a kitchen is built, blocked, lit and covered in six shots, by touch', async ({ page }) => {
    await openEmptyScene(page);
    await button(page, 'Draw a room').tap();
    await button(page, 'Done').tap();
    const at = await readPlan(page);

    await test.step('a room with a door and a window', async () => {
        await button(page, 'Room').tap();
        await drag(page, at(-2.2, -1.2), at(2.6, 3.4), {
            beforeLift: () => expect(page.getByRole('status')).toHaveText('4.8 m × 4.6 m'),
        });
        await button(page, 'Window').tap();
        await tap(page, at(-0.6, -1.2));
        await button(page, 'Door').tap();
        await tap(page, at(2.6, 0.3));
        await button(page, 'Done').tap();
    });

    await test.step('furniture, and a cup that lands on the table', async () => {
        await furnish(page, 'Kitchen sink', -0.6, -0.82);
        await furnish(page, 'Kitchen counter', 0.6, -0.82);
        await furnish(page, 'Wall cabinet', 0.75, -0.95);
        await furnish(page, 'Fridge', 1.8, -0.75);
        await furnish(page, 'Chair', -1.3, 1.2, { Turn: 90 });
        await furnish(page, 'Dining table', -0.3, 1.2);
        await furnish(page, 'Cup', 1.5, 2.5, { 'Up (Y)': 0 });
        await slideSelected(page, at, -0.8, 1.3);
        expect((await placeOfSelected(page)).y).toBe(0.75);
    });

    await test.step('Ann sits, and Ben comes in at the door', async () => {
        await castAs(page, 'Woman', 'Ann');
        await slideSelected(page, at, -1.3, 1.2);
        await button(page, 'Edit').tap();
        await expect(field(page, 'Turn'), 'she faces the way that her chair does').toHaveValue('90°');
        await button(page, 'Close').tap();
        await castAs(page, 'Man', 'Ben');
        await slideSelected(page, at, 2.3, 0.3);
        await drag(page, await handle(page, 'Rotate'), at(-1.3, 1.2));
        await button(page, 'More').tap();
        await button(page, 'Add end mark').tap();
        await drag(page, await handle(page, 'End mark'), at(0.9, 1.1));
    });

    await test.step('dusk, with a key light on Ben', async () => {
        await button(page, 'Light').tap();
        await choice(page, 'Dusk').tap();
        await button(page, 'Add spotlight').tap();
        await button(page, 'Close').tap();
        await slideSelected(page, at, -1.2, 3);
        await drag(page, await handle(page, 'Aim light'), at(2.3, 0.3), {
            beforeLift: () => expect(page.getByRole('status')).toHaveText('Follows Ben'),
        });
        await button(page, 'Light').tap();
        await button(page, 'Add lantern').tap();
        await button(page, 'Close').tap();
        await tap(page, at(-3, 4.5));
    });

    await test.step('six shots, the last a dolly', async () => {
        await drag(page, await handle(page, 'Move camera'), at(-0.2, 5.6));
        await drag(page, await handle(page, 'Aim camera'), at(0.2, 1));
        await button(page, 'New shot').tap();
        await nextFrames(page);
        const ben = await pointOf(page.getByText('Ben', { exact: true }));
        await drag(
            page,
            { x: ben.x, y: ben.y + 28 },
            { dx: at(0.9, 1.1).x - at(2.3, 0.3).x, dy: at(0.9, 1.1).y - at(2.3, 0.3).y },
        );
        await button(page, 'More').tap();
        await button(page, 'Remove end mark').tap();
        await button(page, 'Frame').tap();
        await shoot(page, 'Ann', 'Two-shot');
        await shoot(page, 'Over the shoulder');
        await shoot(page, 'Ben');
        await shoot(page, 'Single', 'Medium close-up');
        await choice(page, 'Ann').first().tap();
        await button(page, 'Camera').tap();
        await page.getByRole('tab', { name: 'Move' }).tap();
        await shoot(page, 'Dolly in');
        await button(page, 'Close').tap();
        await expect(page.getByLabel(/^Shot 1[A-F],/)).toHaveCount(6);
        await expect(page.getByLabel(/Crosses the line/)).toHaveCount(0);
    });

    const views = { '1A': 'Top', '1B': 'Camera view', '1C': '3D' };
    for (const [number, view] of Object.entries(views)) {
        await shotTile(page, number).tap();
        await choice(page, view).tap();
        await expect(shotTile(page, number).locator('img')).toBeAttached();
        await nextFrames(page);
        await saveScreenshot(page, `kitchen-${number}`);
    }
    await choice(page, 'Top').tap();
    for (const label of ['Ann', 'Ben', 'A', 'F', '180°']) {
        await expect(page.getByTestId('viewport').getByText(label, { exact: true })).toBeAttached();
    }
});
