import { parseServerConfig } from './config/server-config.js';
import { createApp } from './create-app.js';

const config = parseServerConfig(process.env);
const app = await createApp({ config });
app.enableShutdownHooks();
await app.listen(config.PORT);
