const words = (text) => new Set(text.trim().split(/\s+/));

const FEMALE_WORDS = words(`
    woman women girl lady mrs ms miss madam madame mom mum mommy mother mama ma aunt auntie sister daughter wife widow
    bride queen princess duchess countess empress baroness dame waitress actress hostess stewardess maid maiden nun
    witch nurse grandma grandmother granny niece girlfriend female policewoman businesswoman priestess shieldmaiden`);
const MALE_WORDS = words(`
    man men boy guy mr sir lord dad daddy father papa pa uncle brother son husband groom king prince duke count earl
    emperor baron waiter monk priest wizard grandpa grandfather nephew boyfriend male policeman businessman gentleman`);
const CHILD_WORDS = words('boy girl kid child toddler baby schoolboy schoolgirl');
const ELDER_WORDS = words('old elderly elder grandma grandmother granny grandpa grandfather aged');

// Names that the rule of endings below gets wrong.
const FEMALE_NAMES = words(`
    abby abigail agnes alice alison allison amber amy ann anne annie ashley astrid audrey beatrice becky beth betty
    beverly bonnie bridget brooke carmen carol carrie cathy charlotte chloe cindy claire connie daisy dawn debbie
    deborah denise diane dolores doris dorothy edith eleanor elizabeth ellen ellie emily erin esther eve evelyn faith
    florence frances gail gloria grace gwen hannah harriet hazel heather heidi helen holly hope ingrid irene iris isabel
    jackie jade jane janet janice jean jennifer jenny jess jill joan joanne joy joyce judith judy julie juliet june karen
    kate kathleen kathy katie kay kelly kim kristen laurel lauren leah lily liz lois louise lucy lynn madison maggie
    margaret margot marie marilyn marion mary maureen may meg megan mei melanie mildred miriam molly nancy naomi natalie
    nicole olive paige pam patty pearl peggy penny phoebe polly rachel robin rose rosie ruby ruth sally sandy sarah sharon
    shirley siggy sophie stacy stephanie sue susan suzanne sylvie tess tiffany tracy valerie violet vivian wendy yuki zoe
    amelie elise elodie ines inez jo margo marmee mercedes noor pilar ruthie`);
const MALE_NAMES = words('joshua luca ezra ira mustafa akira ilya nikita buddha aella dakota costa sasha attila');
const FEMALE_ENDING = /(a|ette|elle|[^a]ine|een|lyn)$/;

/** What a character's name suggests: `{ gender, ageGroup, isElder }`. A title or a role outweighs a first name. */
export function hintsIn(name) {
    // "Ragnar's wife" is a wife, not a Ragnar.
    const parts =
        name
            .toLowerCase()
            .normalize('NFD')
            .replace(/[\u0300-\u036f]/g, '')
            .replace(/\S+['’]s\b/g, '')
            .match(/\p{L}+/gu) ?? [];
    const has = (set) => parts.some((part) => set.has(part));
    const [first = ''] = parts;
    const soundsFemale = has(FEMALE_NAMES) || (FEMALE_ENDING.test(first) && !MALE_NAMES.has(first));
    const isFemale = has(FEMALE_WORDS) || /girl\b/i.test(name) || (!has(MALE_WORDS) && soundsFemale);
    return {
        gender: isFemale ? 'female' : 'male',
        ageGroup: has(CHILD_WORDS) ? 'child' : 'adult',
        isElder: has(ELDER_WORDS),
    };
}
