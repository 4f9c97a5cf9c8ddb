import { openScreen } from '../utilities/navigator.js';
import { currentSession, forgetSession } from '../utilities/session.js';
import { createHttp } from './createHttp.js';

export function askToSignInAgain() {
    forgetSession();
    openScreen('SignIn', { hasExpired: true });
}

export const http = createHttp({ currentSession, onSessionRefused: askToSignInAgain });
