import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function Account() {
    return <ScreenFrame title="Account" topLevel />;
}
