import { requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const REQUESTS = { library: requestMediaLibraryPermissionsAsync, camera: requestCameraPermissionsAsync };

export const mayTakePhotoFrom = async (source) => (await REQUESTS[source]()).granted;
