import { useWindowDimensions } from 'react-native';

/** Whether this is a phone on its side, where every row of controls costs a large share of the height. */
export default function useIsShort() {
    const { width, height } = useWindowDimensions();
    return width > height && height < 520;
}
