import allowOrigins from 'cors';
import express from 'express';
import helmet from 'helmet';
import { accountRoutes } from '../controller/accountController.js';
import { assetRoutes } from '../controller/assetController.js';
import { authRoutes } from '../controller/authController.js';
import { answerErrors } from '../controller/errors.js';
import { generationRoutes } from '../controller/generationController.js';
import { createGuards } from '../controller/guards.js';
import { projectRoutes } from '../controller/projectController.js';
import { shareRoutes } from '../controller/shareController.js';
import { webAppRoutes } from '../controller/webAppController.js';

export const API_ROUTES = [authRoutes, accountRoutes, projectRoutes, shareRoutes, assetRoutes, generationRoutes];

const SECURITY_HEADERS = {
    contentSecurityPolicy: {
        directives: {
            // The app may be pointed at another server, and talks to that server's sign-in provider.
            'connect-src': ['*', 'ws:', 'wss:', 'blob:', 'data:'],
            'img-src': ["'self'", 'blob:', 'data:'],
            'frame-src': ["'self'", 'blob:'],
            // A server on a home network has no certificate.
            'upgrade-insecure-requests': null,
        },
    },
    // The sign-in window reports back to its opener, after a visit to the provider.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
};

function neverCache(request, response, next) {
    response.set('Cache-Control', 'no-store');
    next();
}

export function createApp({ settings, log, cors, beforeRoutes, services }) {
    const app = express().set('trust proxy', settings.TRUST_PROXY).set('etag', false);
    const guards = createGuards({ settings, services });
    app.use(helmet(SECURITY_HEADERS), allowOrigins(cors), ...beforeRoutes);
    app.get('/health', neverCache, (request, response) => response.json({ status: 'ok' }));
    app.use(express.static(settings.WEB_DIR), neverCache);
    for (const routes of API_ROUTES) app.use(routes({ settings, services, guards }));
    app.use(webAppRoutes(settings), answerErrors(log));
    return app;
}
