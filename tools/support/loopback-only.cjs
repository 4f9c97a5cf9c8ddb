// Preloaded into Expo CLI by builds. It would otherwise open a socket towards a public address to learn the LAN's.
const network = { iname: 'lo', address: '127.0.0.1', gateway: null, internal: true };
const filename = require.resolve('lan-network');

require.cache[filename] = {
    filename,
    loaded: true,
    exports: { lanNetworkSync: () => network, lanNetwork: () => Promise.resolve(network) },
};
