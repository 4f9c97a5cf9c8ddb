import { expect } from '../harness/index.js';
import { addScene, button, nextFrames } from './editor.js';

export const sceneCards = (page) => button(page, /^Scene \w+:/);
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function createProject(page, title, storage = 'Device') {
    await page.goto('/');
    await button(page, 'New').tap();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.getByRole('radio', { name: storage }).tap();
    await button(page, 'Create').tap();
    await expect(button(page, 'Add scene').last()).toBeVisible();
}

/** Adds a scene from the Project screen, and waits for the top bar to say `status`. */
export async function addSavedScene(page, heading, status = 'Saved on this device') {
    await addScene(page, heading);
    await expect(button(page, new RegExp(`^Scene \\w+: ${heading}`))).toBeVisible();
    await expect(shown(page, status)).toBeVisible();
}

const isOpaque = (element) => {
    for (let node = element; node; node = node.parentElement) if (getComputedStyle(node).opacity !== '1') return false;
    return true;
};

/** An action sheet ignores taps until it has faded in. */
export async function openMenu(page, name, anItem = 'Cancel') {
    await button(page, name).tap();
    await expect.poll(() => button(page, anItem).evaluate(isOpaque)).toBe(true);
    await nextFrames(page);
}

export async function chooseFromCard(page, title, item) {
    await openMenu(page, `Actions for ${title}`);
    await button(page, item).tap();
}
