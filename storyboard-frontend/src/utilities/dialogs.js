import { create } from 'zustand';

export const useDialogQueue = create(() => ({ questions: [] }));

let lastId = 0;

function ask(content) {
    return new Promise((resolve) => {
        const id = ++lastId;
        const answer = (value) => {
            useDialogQueue.setState(({ questions }) => ({ questions: questions.filter((other) => other.id !== id) }));
            resolve(value);
        };
        useDialogQueue.setState(({ questions }) => ({ questions: [...questions, { ...content, id, answer }] }));
    });
}

const CANCEL = { label: 'Cancel', look: 'plain', value: null };

/** `choices` are `{ label, value, look }`. Resolves to the chosen value, or null if cancelled. */
export function askChoice({ title, message, choices }) {
    return ask({ title, message, choices: choices.length > 1 ? [...choices, CANCEL] : [CANCEL, ...choices] });
}

export async function askToConfirm({ title, message, confirmLabel }) {
    return Boolean(await askChoice({ title, message, choices: [{ label: confirmLabel, value: true }] }));
}

/** Takes FormDialog's props. Resolves to the values by field name, or null if cancelled. */
export const askForm = ask;

export const tell = ({ title, message }) => ask({ title, message, choices: [{ label: 'OK', value: null }] });
