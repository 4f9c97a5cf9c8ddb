import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function ProjectList() {
    return <ScreenFrame title="ProjectList" topLevel />;
}
