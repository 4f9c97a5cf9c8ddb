// A browser keeps a canvas's picture, and draws in the background too.
export const isGlAsleep = () => false;
export const watchSurface = () => ({ resized() {}, stop() {} });
