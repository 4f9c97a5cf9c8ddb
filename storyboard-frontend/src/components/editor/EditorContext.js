import { createContext, use } from 'react';

export const EditorContext = createContext(null);

/** What the set editor shares with its panels. useEditorState.js builds it. */
export const useEditor = () => use(EditorContext);
