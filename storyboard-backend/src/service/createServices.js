import { createAccountService } from './accountService.js';
import { createAssetService } from './assetService.js';
import { createFileHostService } from './fileHost/fileHostService.js';
import { createMirrorService } from './fileHost/mirrorService.js';
import { createGenerationService } from './generator/generationService.js';
import { createNotifier } from './notifier.js';
import { createProjectService } from './projectService.js';
import { limitsOver } from './rateLimits.js';
import { createSessionService } from './sessionService.js';
import { createShareService } from './shareService.js';

/** Each service is made from `parts` and the services listed before it. */
export function createServices(parts) {
    const makers = {
        createLimit: ({ redis }) => limitsOver(redis),
        notifier: createNotifier,
        provider: parts.createProvider,
        sessions: createSessionService,
        fileHosts: createFileHostService,
        mirrors: createMirrorService,
        projects: createProjectService,
        assets: createAssetService,
        generations: createGenerationService,
        shares: createShareService,
        accounts: createAccountService,
    };
    const services = {};
    for (const [name, make] of Object.entries(makers)) services[name] = make({ ...parts, ...services });
    return services;
}
