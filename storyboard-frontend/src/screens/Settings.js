import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function Settings() {
    return <ScreenFrame title="Settings" topLevel />;
}
