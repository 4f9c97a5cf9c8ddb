import { expect } from '@playwright/test';

// Runs in the page.
function listFaults() {
    const TOUCH_SIZE = 44;
    const roles = 'button link checkbox radio switch tab menuitem option slider combobox'.split(' ');
    const withRole = ['button', 'a[href]', 'input', 'textarea', 'select', ...roles.map((role) => `[role=${role}]`)];
    const isShown = (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], [inert]');
    // A pressable with no role shows only as a focusable element with a pointer cursor.
    const isControl = (element) => element.matches(withRole.join()) || getComputedStyle(element).cursor === 'pointer';
    const labelOf = (element) =>
        element.getAttribute('aria-label') ||
        document.getElementById(element.getAttribute('aria-labelledby'))?.innerText ||
        // Icon fonts draw from the private use areas, which say nothing aloud.
        element.innerText.replace(/\p{Private_Use}/gu, '').trim();

    return [...document.querySelectorAll([...withRole, '[tabindex="0"]'].join())]
        .filter((element) => isShown(element) && isControl(element))
        .flatMap((element) => {
            const { offsetWidth: width, offsetHeight: height } = element;
            const label = labelOf(element);
            const faults = [
                !element.matches(withRole.join()) && 'has no role',
                !label && 'has no label',
                Math.min(width, height) < TOUCH_SIZE && `is ${width} × ${height}`,
            ];
            return faults.filter(Boolean).map((fault) => `${label || element.outerHTML.slice(0, 120)} ${fault}`);
        });
}

/** Asserts that every visible control has a role and a label, and is 44 points each way. */
export const expectAccessibleControls = (page) =>
    expect.poll(() => page.evaluate(listFaults), { timeout: 5000 }).toEqual([]);
