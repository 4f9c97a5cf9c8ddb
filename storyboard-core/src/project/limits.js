const MB = 1024 * 1024;

export const LIMITS = {
    screenplayBytes: 20 * MB,
    // A Final Draft file with the frames that this app put in it, which are left out as it is read.
    framedScreenplayBytes: 8192 * MB,
    scenes: 2000,
    modelBytes: 50 * MB,
    modelTriangles: 200000,
    photoBytes: 50 * MB,
    photoPixels: 2048,
    projectFileBytes: 1024 * MB,
    objectsPerScene: 2000,
    shotsPerProject: 20000,
};
