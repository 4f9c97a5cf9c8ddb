// PLACEHOLDER: its owner replaces this file.
export default function LibraryPanel() {
    return null;
}
