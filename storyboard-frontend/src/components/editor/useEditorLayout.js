import { useWindowDimensions } from 'react-native';
import { clamp } from 'storyboard-core/camera/vectors.js';
import useIsShort from '../../utilities/useIsShort.js';

/** How the editor's parts share a phone or a tablet, upright or on its side. */
export default function useEditorLayout() {
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    return {
        isLandscape,
        isShort: useIsShort(),
        hasOneBar: width >= 640,
        sheetSize: isLandscape ? clamp(Math.round(width * 0.44), 340, 380) : Math.min(440, Math.round(height * 0.43)),
    };
}
