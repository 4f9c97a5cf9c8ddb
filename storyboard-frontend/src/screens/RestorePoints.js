import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function RestorePoints() {
    return <ScreenFrame title="RestorePoints" topLevel />;
}
