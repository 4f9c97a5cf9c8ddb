import { Modal } from 'react-native';

/** A browser's Modal keeps the focus inside it, and closes on Escape. */
export default function Overlay({ label, onDismiss, children }) {
    return (
        <Modal transparent aria-label={label} onRequestClose={() => onDismiss?.()}>
            {children}
        </Modal>
    );
}

export const OverlayHost = ({ children }) => children;

// Only Android's back button asks.
export const hasOverlay = () => false;
