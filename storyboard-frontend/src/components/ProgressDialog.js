import Dialog from './Dialog.js';
import ProgressBar from './ProgressBar.js';

export default function ProgressDialog({ title, message, fraction, onCancel }) {
    const buttons = onCancel ? [{ label: 'Cancel', look: 'plain', onPress: onCancel }] : [];
    return (
        <Dialog title={title} message={message} buttons={buttons} onDismiss={onCancel}>
            <ProgressBar label={title} fraction={fraction} />
        </Dialog>
    );
}
