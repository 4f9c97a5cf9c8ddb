import { expect, pointOf } from '../harness/index.js';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const choice = (page, name) => page.getByRole('radio', { name, exact: true });
export const shotTile = (page, number) => page.getByLabel(new RegExp(`^Shot ${number},`));

export async function addScene(page, heading) {
    await button(page, 'Add scene').last().tap();
    await page.getByRole('textbox', { name: 'Heading' }).fill(heading);
    await button(page, 'Add').tap();
}

/** From a fresh install to the set editor of a new project's first scene. */
export async function openEmptyScene(page, headings = ['INT. KITCHEN - DAY']) {
    await page.goto('/');
    await button(page, 'New').tap();
    await page.getByRole('textbox', { name: 'Title' }).fill('Breakfast');
    await button(page, 'Create').tap();
    for (const heading of headings) await addScene(page, heading);
    await button(page, /^Scene 1:/).tap();
    await expect(button(page, 'Swap to the camera')).toBeVisible();
}

export const nextFrames = (page) =>
    page.evaluate(async () => {
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });

export async function placeProp(page, name) {
    await button(page, 'Add').tap();
    await button(page, 'Search props').tap();
    await page.getByRole('textbox', { name: 'Search props' }).fill(name);
    await page.getByRole('region').getByRole('button', { name, exact: true }).tap();
    await expect(page.getByRole('toolbar')).toContainText(name);
}

export async function placeCharacter(page, name) {
    await button(page, 'Add').tap();
    await page.getByRole('tab', { name: 'Characters' }).tap();
    await button(page, name).tap();
    await expect(page.getByRole('toolbar')).toBeVisible();
}

/** Where a handle is, once the stage has drawn it. */
export async function handle(page, name) {
    await nextFrames(page);
    return pointOf(page.getByRole('img', { name: `${name} handle`, exact: true }));
}

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function type(page, name, text) {
    await field(page, name).fill(text);
    await field(page, name).press('Enter');
}
