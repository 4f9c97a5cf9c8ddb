import { draftedProject, takesByScene } from '../../../tools/draft/draftedProject.js';
import { poseById } from '../../src/catalogue/figures.js';

export const TALK = 'INES\nWell?\n\nTOMAS\nNot yet.\n';

export const draft = (text) => draftedProject(Buffer.from(text), 'Test');
export const takesOf = async (action, heading = 'INT. KITCHEN - DAY') =>
    takesByScene(await draft(`${heading}\n\n${action}\n\n${TALK}`))[0];
export const actorsIn = (take) => take.objects.filter(({ kind }) => kind === 'character');
export const namesIn = (take) =>
    actorsIn(take)
        .map(({ name }) => name)
        .sort();
export const actor = (take, name) => actorsIn(take).find((each) => each.name === name);
export const poseGroup = (take, name) => poseById(actor(take, name).poseId).group;
