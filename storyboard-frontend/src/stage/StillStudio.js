// PLACEHOLDER: its owner replaces this file.
export default function StillStudio() {
    return null;
}
