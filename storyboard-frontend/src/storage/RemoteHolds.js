/** Which projects have a finger on them, so that changes from elsewhere must wait. */
export default class RemoteHolds {
    #holds = new Set();

    hold(projectId) {
        const hold = { projectId };
        hold.released = new Promise((resolve) => (hold.end = resolve));
        this.#holds.add(hold);
        return () => {
            this.#holds.delete(hold);
            hold.end();
        };
    }

    /** A promise to wait for, or undefined if the project is free. */
    pending(projectId) {
        return [...this.#holds].find((hold) => hold.projectId === projectId)?.released;
    }

    releaseAll(projectId) {
        for (const hold of this.#holds) {
            if (hold.projectId === projectId && this.#holds.delete(hold)) hold.end();
        }
    }
}
