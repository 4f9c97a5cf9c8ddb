import { readFileSync } from 'node:fs';
import { drag, expect, expectAccessibleControls, pickFile, saveScreenshot, test } from './harness/index.js';
import { nextFrames } from './support/editor.js';
import { openMenu } from './support/saving.js';

const FOUR_SCENES = readFileSync(new URL('../../../storyboard-core/test/screenplays/four-scenes.fdx', import.meta.url));

const fileOf = (name, content) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const sceneCards = (page) => button(page, /^Scene \w+:/);
const sceneLabels = (page) => sceneCards(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel));

async function chooseScript(page, file) {
    await page.goto('/');
    await pickFile(page, button(page, 'Import script'), file);
}

async function useSceneMenu(page, number, item) {
    await button(page, `Menu for scene ${number}`).tap();
    await button(page, item).tap();
}

test('acceptance 5: a screenplay of 4 scenes and 3 characters makes 4 scenes and 3 cast members', async ({ page }) => {
    await chooseScript(page, fileOf('The Boat.fdx', FOUR_SCENES));
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
    await expect(page.getByText(/three can be edited/)).toBeVisible();
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'script-preview');
    await button(page, 'Confirm').tap();

    await expect(sceneCards(page)).toHaveCount(4);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'The Boat' })).toBeVisible();
    await expect(sceneCards(page).nth(1)).toHaveAccessibleName('Scene 2: EXT. HARBOUR - DUSK, No shots');
    await expectAccessibleControls(page);
    await saveScreenshot(page, 'script-project');
    await page.getByRole('tab', { name: 'Cast' }).tap();
    await expect(page.getByText(/^(INES|PIA|TOMAS)$/).filter({ visible: true })).toHaveCount(3);
});

test('acceptance 6: a corrupt file is not a supported screenplay, and no data changes', async ({ page }) => {
    await chooseScript(page, fileOf('broken.fdx', FOUR_SCENES.subarray(0, 900)));
    await expect(page.getByText('This file is not a supported screenplay')).toBeVisible();
    await expect(page.getByText(/stops before its end/)).toBeVisible();
    await pickFile(page, button(page, 'Choose file'), fileOf('draft.pdf', '%PDF-1.7\n'));
    await expect(page.getByText(/It is a PDF.*Fountain/)).toBeVisible();
    await saveScreenshot(page, 'script-refusal');
    await page.goto('/');
    await expect(page.getByText('Create your first project')).toBeVisible();
});

test.describe('with a plan', () => {
    test.use({ plan: 'lifetime' });

    test('pasted text is imported as chosen, and its scenes can be arranged', async ({ page }) => {
        await chooseScript(page, fileOf('draft.pdf', '%PDF-1.7\n'));
        await button(page, 'Paste script text').tap();
        await page
            .getByRole('textbox', { name: 'Script text' })
            .fill(
                'INT. MILL - DAY\nODA\nHello?\nREN\nUp here.\nEXT. WEIR - DAY\nMILLER\nMind.\nEXT. LANE - NIGHT\nRain.',
            );
        await button(page, 'Read text').tap();
        await page.getByRole('checkbox', { name: /LANE/ }).tap();
        await page.getByRole('tab', { name: 'Characters (3)' }).tap();
        await button(page, 'Merge MILLER').tap();
        await button(page, 'REN').tap();
        await expect(page.getByText('2 scenes, 2 characters')).toBeVisible();
        await saveScreenshot(page, 'script-characters');
        await button(page, 'Confirm').tap();

        await button(page, 'Add scene').tap();
        await page.getByRole('textbox', { name: 'Heading' }).fill('INT. LOFT - NIGHT');
        await button(page, 'Add').tap();
        await useSceneMenu(page, 3, 'Move after…');
        await button(page, 'The start').tap();
        await useSceneMenu(page, 2, 'Delete');
        await page.getByRole('dialog', { name: 'Delete scene 2?' }).getByRole('button', { name: 'Delete' }).tap();
        await expect
            .poll(() => sceneLabels(page))
            .toEqual(['Scene 1: INT. LOFT - NIGHT, No shots', 'Scene 2: EXT. WEIR - DAY, No shots']);
        await button(page, 'Undo').tap();
        await expect(sceneCards(page)).toHaveCount(3);

        await button(page, 'Reorder').tap();
        const handleOf = (number) => page.getByRole('slider', { name: `Place of scene ${number}` });
        // In so short a window the last place is reached only if the list scrolls under the finger.
        await page.setViewportSize({ width: 640, height: 320 });
        await nextFrames(page);
        const beforeLift = () => expect(handleOf(3)).toBeInViewport({ ratio: 1 });
        await drag(page, handleOf(1), { dy: 120 }, { beforeLift });
        await expect(sceneCards(page).last()).toHaveAccessibleName('Scene 3: INT. LOFT - NIGHT, No shots');
    });

    test('a shot made from a line outlives a revision, which one undo reverts', async ({ page }) => {
        await chooseScript(page, fileOf('The Boat.fdx', FOUR_SCENES));
        await button(page, 'Confirm').tap();
        await button(page, /^Scene 1:/).tap();
        await button(page, 'Script').tap();
        await button(page, 'INES: You sold the boat. (no shot)').tap();
        await page.getByRole('checkbox', { name: 'In shot 1A: TOMAS: I lent it.' }).tap();
        await expect(button(page, 'TOMAS: I lent it. (shot 1A)')).toBeVisible();
        await expect(page.getByText(/^2 lines with no shot/)).toBeVisible();
        await saveScreenshot(page, 'script-panel');
        await button(page, 'Back').tap();

        const revised = FOUR_SCENES.toString()
            .replace('You sold the boat.', 'You sold our boat.')
            .replace(/<Paragraph Type="Scene Heading"><Text>EXT. HARBOUR[^]*?Which way\?<\/Text><\/Paragraph>/, '')
            .replace(
                '</Content>',
                '<Paragraph Type="Scene Heading"><Text>EXT. SEA - DAWN</Text></Paragraph></Content>',
            );
        const before = await sceneLabels(page);
        await openMenu(page, 'Project menu');
        await button(page, 'Import revised script').tap();
        await pickFile(page, button(page, 'Choose file'), fileOf('The Boat 2.fdx', revised));
        await expect(page.getByText('1 added, 1 changed, 1 cut')).toBeVisible();
        await expect(page.getByText('Lines changed · 1 shot to check')).toBeVisible();
        await saveScreenshot(page, 'script-revision');
        await button(page, 'Confirm').tap();
        await expect(button(page, /^Scene 1: .*1 shot, 1 to check/)).toBeVisible();
        await expect(button(page, /HARBOUR - DUSK, Omitted/)).toBeVisible();
        await saveScreenshot(page, 'script-revised');
        await button(page, 'Undo').tap();
        await expect.poll(() => sceneLabels(page)).toEqual(before);
    });

    test('a list of 2,000 scenes draws only a few, and is searched and filtered', async ({ page }) => {
        const sceneText = (_, place) => `INT. ROOM ${place % 100} - DAY\n\n${place % 500 ? 'ODA' : 'REN'}\nHello.\n`;
        await chooseScript(page, fileOf('Long.fountain', Array.from({ length: 2000 }, sceneText).join('\n')));
        await button(page, 'Confirm').tap();
        await expect(page.getByText(/^0 of 2,000 scenes boarded/)).toBeVisible();
        expect(await sceneCards(page).count()).toBeLessThan(40);
        await saveScreenshot(page, 'script-long');
        await page.getByRole('checkbox', { name: 'Character' }).tap();
        await button(page, 'REN').tap();
        await expect(sceneCards(page)).toHaveCount(4);
        await page.getByRole('textbox', { name: 'Search scenes' }).fill('1501');
        await expect.poll(() => sceneLabels(page)).toEqual(['Scene 1501: INT. ROOM 0 - DAY, No shots']);
    });
});
