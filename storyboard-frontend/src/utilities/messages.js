import Toast from 'react-native-toast-message';

const NOTICEABLE_MS = 500;

let showing = null;

function show(toast) {
    showing = toast;
    Toast.show(toast);
}

function hide() {
    showing = null;
    Toast.hide();
}

/** `action` is an optional `{ label, onPress }`. */
export function showMessage(text, action) {
    show({ text1: text, props: { action }, visibilityTime: action ? 6000 : 2500 });
}

/** An offer to undo is about the last edit, so it must not outlive the next one. */
export function withdrawOffer() {
    if (showing?.props.action) hide();
}

/** Shows `text` until the returned function is called, unless that is at once. */
export function showBusy(text) {
    const toast = { text1: text, props: {}, autoHide: false };
    const timer = setTimeout(() => show(toast), NOTICEABLE_MS);
    return () => {
        clearTimeout(timer);
        if (showing === toast) hide();
    };
}

export const showingBusy = (text, promise) => promise.finally(showBusy(text));

export function showError(error) {
    // A Refusal is an expected answer. Anything else is a fault, and tests fail on its console line.
    if (error.name !== 'Refusal') console.error(error);
    show({ text1: error.message, props: { isError: true }, visibilityTime: 7000 });
}

/** Wraps a handler so that its failure is shown rather than lost. */
export function showingErrors(handler) {
    return async (...args) => {
        try {
            return await handler(...args);
        } catch (error) {
            showError(error);
        }
    };
}
