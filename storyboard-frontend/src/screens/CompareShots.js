import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function CompareShots() {
    return <ScreenFrame title="CompareShots" topLevel />;
}
