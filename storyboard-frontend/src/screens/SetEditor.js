import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function SetEditor() {
    return <ScreenFrame title="SetEditor" topLevel />;
}
