#!/usr/bin/env node
// The installed package's command: the backend and the built web app on one port.
import path from 'node:path';
import { FRONTEND } from './support/paths.js';

process.env.WEB_DIR ??= path.join(FRONTEND, 'dist');
await import('storyboard-backend/serve.js');
