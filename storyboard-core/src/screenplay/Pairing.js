import { groupedBy } from './words.js';

// A feature that many items share says little about any of them, and would make the search quadratic.
const MOST_SHARERS = 25;

/** Pairs the items of an earlier and a later list, one to one. Each method looks only at those still unpaired. */
export default class Pairing {
    #earlier;
    #later;
    #partners = new Map();

    constructor(earlier, later) {
        this.#earlier = earlier;
        this.#later = later;
    }

    partnerOf(item) {
        return this.#partners.get(item);
    }

    #pair(a, b) {
        if (!this.#partners.has(a) && !this.#partners.has(b)) this.#partners.set(a, b).set(b, a);
    }

    #unpaired(items) {
        return items.filter((item) => !this.#partners.has(item));
    }

    /** Pairs items of equal key, in order. A null key pairs with nothing. */
    byKey(keyOf, { uniqueOnly = false } = {}) {
        const laterGroups = groupedBy(this.#unpaired(this.#later), keyOf);
        for (const [key, group] of groupedBy(this.#unpaired(this.#earlier), keyOf)) {
            const others = (key !== null && laterGroups.get(key)) || [];
            if (uniqueOnly && (group.length > 1 || others.length > 1)) continue;
            group.slice(0, others.length).forEach((item, place) => this.#pair(item, others[place]));
        }
        return this;
    }

    /** Pairs items of equal key that follow the same pair, then those that precede the same pair. */
    byKeyInPlace(keyOf) {
        const placeOf = new Map(this.#earlier.map((item, place) => [item, place]));
        for (const inDirection of [(items) => items, (items) => [...items].reverse()]) {
            const anchors = new Map();
            for (const items of [this.#earlier, this.#later]) {
                let anchor = -1;
                for (const item of inDirection(items)) {
                    if (this.#partners.has(item)) anchor = placeOf.get(item) ?? placeOf.get(this.partnerOf(item));
                    else anchors.set(item, anchor);
                }
            }
            this.byKey((item) => `${anchors.get(item)} ${keyOf(item)}`);
        }
        return this;
    }

    /** Pairs equal items: the unmistakable ones first, so that they show where each repeated one belongs. */
    byIdentity(keyOf) {
        return this.byKey(keyOf, { uniqueOnly: true }).byKeyInPlace(keyOf).byKey(keyOf);
    }

    /** Pairs the most alike first. Likeness is the share of features in common, from 0 to 1, plus `bonus(a, b)`. */
    byLikeness(featuresOf, { least, bonus = () => 0 }) {
        const described = (items) =>
            this.#unpaired(items).map((item) => ({ item, features: new Set(featuresOf(item)) }));
        const uses = described(this.#earlier).flatMap((owner) =>
            [...owner.features].map((feature) => ({ feature, owner })),
        );
        const usesOf = groupedBy(uses, ({ feature }) => feature);
        const candidates = described(this.#later).flatMap(({ item, features }) => {
            const shared = [...features].flatMap((feature) => {
                const sharers = usesOf.get(feature) ?? [];
                return sharers.length > MOST_SHARERS ? [] : sharers;
            });
            return [...groupedBy(shared, ({ owner }) => owner)]
                .map(([owner, { length }]) => ({
                    pair: [owner.item, item],
                    likeness: length / Math.sqrt(features.size * owner.features.size) + bonus(owner.item, item),
                }))
                .filter(({ likeness }) => likeness >= least);
        });
        candidates.sort((a, b) => b.likeness - a.likeness).forEach(({ pair }) => this.#pair(...pair));
        return this;
    }
}
