import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function Project() {
    return <ScreenFrame title="Project" topLevel />;
}
