import { fileURLToPath } from 'node:url';
import express from 'express';

const builtWebApp = fileURLToPath(new URL('../../storyboard-frontend/dist', import.meta.url));
const { PORT = 3000, HOST, WEB_DIR = builtWebApp } = process.env;

const app = express();
app.get('/health', (request, response) => response.json({ status: 'ok' }));
app.use(express.static(WEB_DIR));
app.get('/{*screen}', (request, response) => response.sendFile('index.html', { root: WEB_DIR }));

const server = app.listen(PORT, HOST, (error) => {
    if (error) throw error;
    console.log(`3D Storyboard is at http://localhost:${server.address().port}`);
});
