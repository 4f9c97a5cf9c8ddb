import ScreenFrame from '../components/ScreenFrame.js';

// PLACEHOLDER: its owner replaces this file.
export default function RecentlyDeleted() {
    return <ScreenFrame title="RecentlyDeleted" topLevel />;
}
