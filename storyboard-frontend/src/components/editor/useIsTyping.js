import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android says only when the keyboard has moved.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Whether a phone's keyboard is up. */
export default function useIsTyping() {
    const [isTyping, setIsTyping] = useState(false);
    useEffect(() => {
        const listeners = [
            Keyboard.addListener(`keyboard${TENSE}Show`, () => setIsTyping(true)),
            Keyboard.addListener(`keyboard${TENSE}Hide`, () => setIsTyping(false)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
    return isTyping;
}
