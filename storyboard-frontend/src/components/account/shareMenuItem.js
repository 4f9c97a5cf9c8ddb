import { openScreen } from '../../utilities/navigator.js';

/** The Project list's Share item. Only an owner can share. */
export const shareMenuItem = ({ id, role }) =>
    role === 'owner' && { label: 'Share', onPress: () => openScreen('Share', { projectId: id }) };
