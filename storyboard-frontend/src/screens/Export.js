import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function Export() {
    return <ScreenFrame title="Export" topLevel />;
}
