const LIGHTS = {
    spot: { name: 'Spotlight', intensity: 5, lightColor: '#fff4e5', coneAngle: 45 },
    lantern: { name: 'Lantern', intensity: 3, lightColor: '#ffd9a8' },
};

export const newLight = (lightType) => ({ kind: 'light', lightType, ...LIGHTS[lightType] });
