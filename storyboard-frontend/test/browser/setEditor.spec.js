import {
    drag,
    expect,
    expectAccessibleControls,
    longPress,
    pinch,
    pointOf,
    tap,
    test,
    twoFingerDrag,
} from './harness/index.js';
import {
    button,
    choice,
    field,
    handle,
    openEmptyScene,
    placeCharacter,
    placeProp,
    shotTile,
    type,
} from './support/editor.js';

const thumbnailOf = (page, number) => shotTile(page, number).locator('img');

/** The thumbnail's bytes, once it is drawn. */
async function pictureOf(page, number) {
    await expect(thumbnailOf(page, number)).toBeAttached();
    return thumbnailOf(page, number).evaluate(async ({ src }) =>
        String(new Uint8Array(await (await fetch(src)).arrayBuffer())),
    );
}

const viewportOf = (page) => page.getByTestId('viewport');

/** A place in the viewport, in fractions of its width and height. */
async function inViewport(page, across, down) {
    const { x, y, width, height } = await viewportOf(page).boundingBox();
    return { x: x + across * width, y: y + down * height };
}

async function inspect(page, look) {
    await button(page, 'Edit').tap();
    await look();
    await button(page, 'Close').tap();
}

test('acceptance 2: a chair, a character and New shot make 1A, which later moves leave alone', async ({ page }) => {
    await openEmptyScene(page);
    await expect(page.getByRole('note', { name: 'Gestures' })).toBeVisible();
    await expect(button(page, 'Place an actor')).toBeVisible();
    await placeProp(page, 'Chair');
    await placeCharacter(page, 'Woman');
    await button(page, 'New shot').tap();
    const first = await pictureOf(page, '1A');
    await expect(button(page, 'Update 1A')).toBeHidden();
    await expectAccessibleControls(page);

    await drag(page, await handle(page, 'Move'), { dx: -40, dy: 50 });
    await expect(button(page, 'Update 1A')).toBeVisible();
    await button(page, 'Undo').tap();
    await expect(button(page, 'Update 1A'), 'a whole drag is one step of undo').toBeHidden();
    await button(page, 'Redo').tap();

    await button(page, 'Swap to the camera').tap();
    await expect(choice(page, 'Camera view')).toBeChecked();
    await drag(page, await inViewport(page, 0.1, 0.45), { dx: 40 });
    await pinch(page, viewportOf(page), 2);
    await twoFingerDrag(page, viewportOf(page), { dx: -30, dy: 10 });
    await button(page, 'New shot').tap();
    expect(await pictureOf(page, '1B')).not.toBe(first);
    expect(await pictureOf(page, '1A')).toBe(first);

    await pinch(page, viewportOf(page), 0.3);
    await shotTile(page, '1A').tap();
    await expect(page.getByRole('dialog')).toContainText('Keep your changes to 1B?');
    await button(page, 'Cancel').tap();
    await expect(page.getByText('Saved on this device').last()).toBeVisible();
    await page.reload();
    await expect(button(page, 'Update 1B'), 'the live setup outlasts the app').toBeVisible();
    expect(await pictureOf(page, '1A')).toBe(first);
    await shotTile(page, '1A').tap();
    await button(page, 'Discard').tap();
    await expect(button(page, /^Update/)).toBeHidden();
    await button(page, 'Undo').tap();
    await expect(button(page, 'Update 1B')).toBeVisible();
});

test('the view, the handles, typed values, and what reaches other shots', async ({ page }) => {
    await openEmptyScene(page, ['INT. HALL - DAY', 'EXT. YARD - NIGHT']);
    await placeProp(page, 'Chair');
    await button(page, 'New shot').tap();
    await button(page, 'New shot').tap();

    await test.step('moving the view edits nothing', async () => {
        const before = await handle(page, 'Move');
        await twoFingerDrag(page, await inViewport(page, 0.4, 0.3), { dx: 60 });
        const panned = await handle(page, 'Move');
        expect(panned.x - before.x).toBeGreaterThan(35);
        await drag(page, await inViewport(page, 0.1, 0.3), { dx: 150 }, { steps: 12 });
        expect((await handle(page, 'Move')).x).toBeLessThan(panned.x - 10);
        await pinch(page, await inViewport(page, 0.5, 0.3), 0.4);
        await expect(button(page, /^Update/)).toBeHidden();
    });

    await test.step('handles snap, and a set piece says how many shots it changed', async () => {
        await drag(page, await handle(page, 'Rotate'), { dx: 47 });
        await drag(page, await handle(page, 'Scale'), { dx: 55, dy: -55 });
        await expect(page.getByText('Changed 2 shots')).toBeVisible();
        await button(page, 'Only this shot').tap();
        await inspect(page, async () => {
            await expect(field(page, 'Turn')).toHaveValue('45°');
            await expect(field(page, 'Height')).toHaveValue('1.8 m');
            await expect(page.getByRole('checkbox', { name: 'Moves between shots' })).toBeChecked();
        });
        await shotTile(page, '1A').tap();
        await inspect(page, async () => {
            await expect(field(page, 'Height')).toHaveValue('0.9 m');
            await type(page, 'Across (X)', 'over there');
            await expect(page.getByRole('alert')).toContainText('Enter a length');
            await type(page, 'Across (X)', '-2 ft');
            await expect(field(page, 'Across (X)')).toHaveValue('-0.61 m');
            await expectAccessibleControls(page);
        });
        await button(page, 'Apply to…').tap();
        await button(page, 'Apply to following shots').tap();
        await shotTile(page, '1B').tap();
        await inspect(page, async () => {
            await expect(field(page, 'Across (X)')).toHaveValue('-0.61 m');
            await expect(field(page, 'Height'), 'only what was just changed is copied').toHaveValue('1.8 m');
        });
    });

    await test.step('tap, double tap, long press, and deleting from one shot', async () => {
        await choice(page, 'Top').tap();
        const aim = await handle(page, 'Rotate');
        const chair = { x: aim.x - 52, y: aim.y - 52 };
        await tap(page, await inViewport(page, 0.9, 0.6));
        await expect(page.getByRole('toolbar')).toBeHidden();
        await tap(page, chair);
        await tap(page, chair);
        await expect(page.getByRole('toolbar')).toContainText('Chair');
        await expect.poll(async () => Math.round((await handle(page, 'Scale')).x)).toBe(220);
        const middle = await pointOf(viewportOf(page));
        await button(page, 'Duplicate').tap();
        await longPress(page, middle);
        await expect(page.getByRole('toolbar')).toContainText('2 objects');
        await button(page, 'Delete').tap();
        await button(page, 'From shot 1B').tap();
        await button(page, 'Objects').tap();
        await expect(page.getByText('Not in this shot')).toHaveCount(2);
    });

    await test.step('a sheet never covers the viewport, on any screen', async () => {
        for (const [width, height] of [
            [360, 640],
            [844, 390],
            [1180, 820],
        ]) {
            await page.setViewportSize({ width, height });
            await expect(async () => {
                const view = await viewportOf(page).boundingBox();
                const sheet = await page.getByRole('region').boundingBox();
                expect(sheet.y >= view.y + view.height - 1 || sheet.x >= view.x + view.width - 1).toBe(true);
                expect(Math.min(view.width, view.height)).toBeGreaterThan(170);
            }).toPass();
            await expect(button(page, 'New shot')).toBeInViewport({ ratio: 1 });
        }
    });

    await button(page, 'Next scene').tap();
    await expect(page.getByRole('heading', { name: 'Scene 2' })).toBeVisible();
    await expect(button(page, 'Draw a room')).toBeVisible();
});
