/** Thrown into a sync whose account or project changed under it. It starts again, if it still should. */
export class Interrupted extends Error {}

/** One sign-in. Once it has ended, nothing is sent through it and no answer is believed. */
export default class Connection {
    hasEnded = false;
    #server;

    constructor({ id, email, address, isGuest, server }) {
        Object.assign(this, { id, email, address, isGuest });
        this.#server = server;
    }

    owns = (link) => link?.accountId === this.id && link.address === this.address;

    newLink(remoteId, fields) {
        return { remoteId, accountId: this.id, email: this.email, address: this.address, savedAt: 0, ...fields };
    }

    async call(method, ...args) {
        if (this.hasEnded) throw new Interrupted();
        let answer;
        try {
            answer = await this.#server[method](...args);
        } catch (error) {
            if (!this.hasEnded) throw Object.assign(error, { isFromServer: true });
        }
        if (this.hasEnded) throw new Interrupted();
        return answer;
    }
}
