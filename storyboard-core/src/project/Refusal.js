/** A request that the app declines. Its message is written for the user, and nothing has changed. */
export default class Refusal extends Error {
    constructor(message, details = {}) {
        super(message);
        this.name = 'Refusal';
        Object.assign(this, details);
    }
}
