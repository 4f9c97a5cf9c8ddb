import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from 'storyboard-core/project/limits.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { showingBusy } from './messages.js';
import { explainRefusedPermission } from './permissions.js';
import { mayTakePhotoFrom } from './photoPermission';
import { storePicture } from './pictures.js';
import { useSession } from './projectHooks.js';
import useMenu from './useMenu.js';

const SOURCES = {
    library: {
        label: 'Choose from library',
        launch: launchImageLibraryAsync,
        refused: {
            title: 'Photo access is off',
            message: 'To use one of your photos, allow 3D Storyboard to see them in Settings.',
        },
    },
    camera: {
        label: 'Take a photo',
        launch: launchCameraAsync,
        refused: {
            title: 'Camera access is off',
            message: 'To photograph a location, allow 3D Storyboard to use the camera in Settings.',
        },
    },
};

async function pickPhoto(source) {
    if (!(await mayTakePhotoFrom(source))) return explainRefusedPermission(SOURCES[source].refused).then(() => null);
    const [photo] = (await SOURCES[source].launch({ mediaTypes: ['images'] })).assets ?? [];
    if (photo?.fileSize > LIMITS.photoBytes)
        throw new Refusal('This picture is larger than the limit of 50 MB. Save a smaller copy, and choose that.');
    return photo;
}

/** Returns `choose(title, { onAsset, keepsAlpha, moreItems })`, which asks for the library or the camera. */
export default function usePhotoPicker() {
    const session = useSession();
    const showMenu = useMenu();
    return (title, { onAsset, keepsAlpha, moreItems = [] }) => {
        const takeFrom = async (source) => {
            const photo = await pickPhoto(source);
            if (!photo) return;
            const name = photo.fileName?.replace(/\.\w+$/, '') || 'Photo';
            const mayBeClear = !/jpe?g|hei[cf]/.test(photo.mimeType);
            const storing = storePicture(session, photo.uri, { name, keepsAlpha: keepsAlpha && mayBeClear });
            onAsset(await showingBusy('Preparing the picture…', storing));
        };
        const sources = Object.entries(SOURCES).map(([source, { label }]) => ({
            label,
            onPress: () => takeFrom(source),
        }));
        showMenu(title, [...sources, ...moreItems]);
    };
}
