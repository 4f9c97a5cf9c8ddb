import { createURL } from 'expo-linking';

/** Screens with an address, so that a browser's reload and back button, and links, land in the right place. */
export const linking = {
    prefixes: [createURL('/')],
    config: {
        initialRouteName: 'ProjectList',
        screens: {
            ProjectList: '',
            Account: 'account',
            Settings: 'settings',
            AcceptInvitation: 'invite/:invitation',
            Project: 'project/:projectId',
            SetEditor: 'project/:projectId/scene/:sceneId',
        },
    },
};
