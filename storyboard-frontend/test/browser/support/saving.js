import { expect } from '../harness/index.js';
import { addScene, button } from './editor.js';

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

export async function chooseFromCard(page, title, item) {
    await button(page, `Actions for ${title}`).tap();
    await button(page, item).tap();
}
