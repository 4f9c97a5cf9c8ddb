import Toast from 'react-native-toast-message';

let isOffering = false;

/** `action` is an optional `{ label, onPress }`. */
export function showMessage(text, action) {
    isOffering = Boolean(action);
    Toast.show({ text1: text, props: { action }, visibilityTime: action ? 6000 : 2500 });
}

/** An offer to undo is about the last edit, so it must not outlive the next one. */
export function withdrawOffer() {
    if (isOffering) Toast.hide();
    isOffering = false;
}

export function showError(error) {
    isOffering = false;
    // A Refusal is an expected answer. Anything else is a fault, and tests fail on its console line.
    if (error.name !== 'Refusal') console.error(error);
    Toast.show({ text1: error.message, props: { isError: true }, visibilityTime: 7000 });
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
