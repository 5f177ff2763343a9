import { Logger } from '@nestjs/common';

import { runCommand } from './cli/run-command.js';
import { parseServerConfig } from './config/server-config.js';
import { createApp } from './create-app.js';
import { createStoreVerifiers } from './entitlements/create-store-verifiers.js';

async function startServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const app = await createApp({ config, receiptVerifiers: createStoreVerifiers(config) });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await (config.HOST ? app.listen(config.PORT, config.HOST) : app.listen(config.PORT));
  Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}

await runCommand(startServer);
if (process.exitCode) {
  // Scheduled jobs would keep the process alive after a failed start.
  process.exit();
}
