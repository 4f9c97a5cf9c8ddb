import { openBackend } from './config/openBackend.js';
import { runUntilStopped } from './config/server.js';

runUntilStopped(await openBackend(process.env), '3D Storyboard');
