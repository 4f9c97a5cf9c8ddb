import { drag, expect, expectAccessibleControls, pointOf, saveScreenshot, test } from './harness/index.js';
import { button, choice, field, nextFrames, openEmptyScene, placeCharacter } from './support/editor.js';

test.use({ plan: 'lifetime' });

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const SETTINGS = {
    Body: ['Heavy', 'Long coat', 'Skin colour: Tan', 'Clothing colour: Green'],
    Head: ['Bun', 'Hair colour: Ginger', 'Aged', 'Eye colour: Blue'],
};

async function eachSetting(page, act) {
    for (const [part, names] of Object.entries(SETTINGS)) {
        await tab(page, part).tap();
        for (const name of names) await act(choice(page, name));
    }
}

async function goBack(page, times = 1) {
    for (let step = 0; step < times; step++) await button(page, 'Back').tap();
}

async function jointAt(page, joint) {
    await nextFrames(page);
    return pointOf(page.getByTestId(`joint-${joint}`));
}

test('acceptance 7: a character added to the cast can be placed in another scene with the same settings', async ({
    page,
}) => {
    await openEmptyScene(page, ['INT. KITCHEN - DAY', 'EXT. YARD - DAY']);
    await placeCharacter(page, 'Woman');
    await button(page, 'Pose').tap();
    await tab(page, 'Body').tap();
    await field(page, 'Name').fill('');
    await expect(page.getByRole('alert')).toHaveText('Enter a name');
    await field(page, 'Name').pressSequentially('Aunt Bo');
    await page.getByRole('slider', { name: 'Height' }).tap({ position: { x: 300, y: 22 } });
    const height = await page.getByText(/^(19|20)\d cm$/).textContent();
    await saveScreenshot(page, 'character-body');
    await eachSetting(page, (setting) => setting.tap());
    await button(page, 'Add to cast').tap();
    await expect(button(page, 'Add to cast')).toBeHidden();
    await saveScreenshot(page, 'character-head');

    await goBack(page, 2);
    await button(page, /^Scene 2:/).tap();
    await placeCharacter(page, 'Aunt Bo');
    await button(page, 'Pose').tap();
    await eachSetting(page, (setting) => expect(setting).toBeChecked());
    await tab(page, 'Body').tap();
    await expect(page.getByText(height)).toBeVisible();

    await test.step('a change to the member reaches the copy, which outlives the member', async () => {
        await goBack(page, 2);
        await page.getByRole('tab', { name: /^Cast/ }).tap();
        await saveScreenshot(page, 'cast');
        await button(page, 'Aunt Bo').tap();
        await choice(page, 'Suit').tap();
        await button(page, 'Delete cast member').tap();
        await button(page, 'Delete').tap();
        await expect(page.getByText('No cast yet')).toBeVisible();
        await page.getByRole('tab', { name: /^Scenes/ }).tap();
        await button(page, /^Scene 1:/).tap();
        await button(page, 'Objects').tap();
        await page
            .getByRole('region')
            .getByLabel(/^Aunt Bo/)
            .first()
            .tap();
        await button(page, 'Pose').tap();
        await tab(page, 'Body').tap();
        await expect(choice(page, 'Suit')).toBeChecked();
        await expect(button(page, 'Add to cast')).toBeVisible();
    });
});

test('a pose is picked, adjusted by dragging, mirrored and saved; the face, gaze and hand are set', async ({
    page,
}) => {
    const expectChosen = (name) => expect(button(page, name)).toHaveAttribute('aria-selected', 'true');
    const pick = async (name) => {
        await button(page, name).tap();
        await expectChosen(name);
    };
    await openEmptyScene(page);
    await placeCharacter(page, 'Man');
    await button(page, 'Pose').tap();
    await pick('Relaxed');
    await expectAccessibleControls(page);

    const hanging = await jointAt(page, 'leftHand');
    await drag(page, hanging, { dx: 45, dy: -95 });
    await expect(button(page, 'Reset')).toBeVisible();
    expect((await jointAt(page, 'leftHand')).y).toBeLessThan(hanging.y - 70);
    await saveScreenshot(page, 'character-pose');
    await button(page, 'Mirror').tap();
    expect((await jointAt(page, 'rightHand')).y).toBeLessThan(hanging.y - 70);

    await button(page, 'Save pose').tap();
    await field(page, 'Pose name').fill('Taxi');
    await button(page, 'Save').tap();
    await button(page, 'Reset').tap();
    expect((await jointAt(page, 'rightHand')).y).toBeGreaterThan(hanging.y - 20);
    await choice(page, 'Saved').tap();
    await pick('Taxi');
    expect((await jointAt(page, 'rightHand')).y).toBeLessThan(hanging.y - 70);

    await tab(page, 'Expression').tap();
    await pick('Angry');
    await saveScreenshot(page, 'character-expression');
    await choice(page, 'Custom').tap();
    await expect(page.getByText('100%')).toBeVisible();
    await tab(page, 'Look at').tap();
    await pick('Camera');
    await saveScreenshot(page, 'character-gaze');
    await page.setViewportSize({ width: 844, height: 390 });
    await tab(page, 'Holds').tap();
    await choice(page, 'Left').tap();
    await pick('Cup');
    await saveScreenshot(page, 'character-holds-landscape');
    await button(page, 'Undo').tap();
    await expectChosen('Nothing');
});
