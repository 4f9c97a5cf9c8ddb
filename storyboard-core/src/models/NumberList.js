/** A typed array that grows. Only the first `length` numbers of `array` count. */
export default class NumberList {
    length = 0;

    constructor(Type) {
        this.array = new Type(64);
    }

    /** Makes room for `count` more numbers, and returns where they start. It may replace `array`. */
    extend(count) {
        const start = this.length;
        this.length += count;
        if (this.length > this.array.length) {
            const larger = new this.array.constructor(this.length * 2);
            larger.set(this.array);
            this.array = larger;
        }
        return start;
    }

    pushThree(first, second, third) {
        const at = this.extend(3);
        this.array[at] = first;
        this.array[at + 1] = second;
        this.array[at + 2] = third;
    }
}
