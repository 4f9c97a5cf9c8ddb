import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function CharacterEditor() {
    return <ScreenFrame title="CharacterEditor" topLevel />;
}
