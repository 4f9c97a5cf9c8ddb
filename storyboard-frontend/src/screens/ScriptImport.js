import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function ScriptImport() {
    return <ScreenFrame title="ScriptImport" topLevel />;
}
