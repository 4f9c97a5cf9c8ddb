const offline = () => new Error('The network dropped this request');

/** Drops, repeats and delays requests, and drops answers. */
export default class BadNetwork {
    isCalm = false;
    /** Called as each push leaves. */
    onPush = () => {};
    #chance;
    #delayed = [];

    constructor(chance) {
        this.#chance = chance;
    }

    /** `server` as a device would reach it through this network. */
    wrap(server) {
        const send = (name, args) => {
            if (name === 'putChanges') this.onPush();
            return server[name](...args);
        };
        const wrapped = Object.keys(server).map((name) => [name, (...args) => this.#carry(() => send(name, args))]);
        const calls = Object.fromEntries(wrapped);
        // A delayed upload has left the device, which may be dead by the time that it arrives.
        const uploadAsset = async (asset) => {
            const bytes = await asset.readBytes();
            return calls.uploadAsset({ ...asset, readBytes: async () => bytes });
        };
        return { ...calls, uploadAsset };
    }

    /** Requests that their senders gave up on long ago arrive after all. */
    async deliverDelayed(odds = 1) {
        for (const send of this.#delayed.splice(0)) {
            if (this.#chance.happens(odds)) await send().catch(() => {});
            else this.#delayed.push(send);
        }
    }

    async #carry(send) {
        const fault =
            !this.isCalm && this.#chance.happens(0.25) && this.#chance.pick(['drop', 'lose', 'repeat', 'delay']);
        if (fault === 'delay') this.#delayed.push(send);
        if (fault === 'drop' || fault === 'delay') throw offline();
        if (fault === 'repeat') send().catch(() => {});
        const answer = await send();
        if (fault === 'lose') throw offline();
        return answer;
    }
}
