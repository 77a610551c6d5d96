import { startDevServer } from './devServer.js';
import { createMemoryStorage } from './memory/memoryStorage.js';

await startDevServer(createMemoryStorage(), 'in memory, discarded on exit');
