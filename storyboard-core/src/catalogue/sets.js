import { parseHeading } from '../screenplay/heading.js';
import { plain, wordsOf } from '../screenplay/words.js';
import { HOMES } from './sets/homes.js';
import { OUTDOORS } from './sets/outdoors.js';
import { PERIOD_PLACES } from './sets/periodPlaces.js';
import { VEHICLES } from './sets/vehicles.js';
import { VENUES } from './sets/venues.js';
import { WORKPLACES } from './sets/workplaces.js';

export { objectsOfSet } from './sets/build.js';

export const SETS = [...HOMES, ...WORKPLACES, ...VENUES, ...VEHICLES, ...PERIOD_PLACES, ...OUTDOORS];

export const setById = (id) => SETS.find((set) => set.id === id);

const settingOf = (set) => set.setting ?? (set.room ? 'interior' : 'exterior');

// These decide only when nothing else does: a HOSPITAL ROOM is no plain room.
const VAGUE = ['room', 'field', 'court', 'entrance', 'station', 'door', 'gate'];

/** How well a set's words fit a place: the later in the name the better (a HOSPITAL CORRIDOR is a corridor), then the longer. */
function fitOf(set, place) {
    const scores = set.words.split(', ').map((word) => {
        const at = Math.max(place.lastIndexOf(` ${word} `), place.lastIndexOf(` ${word}s `));
        if (at >= 0 && VAGUE.includes(word)) return 1;
        return at < 0 ? 0 : (at + word.length) * 100 + word.length;
    });
    return Math.max(...scores);
}

/** The ready-made set for a scene heading. Equal locations get the same one; a plain room or open ground if none fits. */
export function setFor(heading) {
    const { setting, location } = parseHeading(heading);
    const place = ` ${wordsOf(plain(location).replace(/'s\b|[/-]/g, ' ')).join(' ')} `;
    const isOffered = (set) => !setting || setting === 'both' || [setting, 'both'].includes(settingOf(set));
    const [best] = SETS.filter(isOffered)
        .map((set) => ({ set, fit: fitOf(set, place) }))
        .sort((a, b) => b.fit - a.fit);
    return best.fit ? best.set : setById(setting === 'interior' ? 'plain-room' : 'open-ground');
}
