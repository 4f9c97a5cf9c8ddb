import { createStore } from 'zustand/vanilla';
// PLACEHOLDER: its owner replaces this file.
export const library = { store: createStore(() => ({ status: 'ready', projects: [] })) };
