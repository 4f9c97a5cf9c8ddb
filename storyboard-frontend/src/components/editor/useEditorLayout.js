import { useWindowDimensions } from 'react-native';

/** How the editor's parts share a phone or a tablet, upright or on its side. */
export default function useEditorLayout() {
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    return {
        isLandscape,
        isShort: isLandscape && height < 520,
        hasOneBar: width >= 640,
        sheetSize: isLandscape ? Math.min(380, Math.round(width * 0.44)) : Math.min(440, Math.round(height * 0.43)),
    };
}
