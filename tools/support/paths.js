import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FRONTEND = path.join(ROOT, 'storyboard-frontend');

export const installedCommand = (name) => path.join(ROOT, 'node_modules/.bin', name);
