import LibraryPanel from '../library/LibraryPanel.js';
import { useEditor } from './EditorContext.js';
import usePlacing from './usePlacing.js';

export default function AddPanel({ firstTab }) {
    const { closePanel } = useEditor();
    const place = usePlacing();
    return <LibraryPanel firstTab={firstTab} onPlace={(fields) => place(fields) && closePanel()} />;
}
