import { useEffect, useState } from 'react';
import { canFollowCamera } from '../../utilities/motion';

/** False until the device is known to have what AR needs. */
export default function useArSupport() {
    const [isSupported, setIsSupported] = useState(false);
    useEffect(() => {
        canFollowCamera().then(setIsSupported, () => setIsSupported(false));
    }, []);
    return isSupported;
}
