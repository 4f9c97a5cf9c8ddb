import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function Paywall() {
    return <ScreenFrame title="Paywall" topLevel />;
}
