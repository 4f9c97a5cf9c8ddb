// A browser has none, and expo-media-library throws on import there.
export const photoLibrary = null;
