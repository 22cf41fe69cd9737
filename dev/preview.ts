import { runCommand } from './command';
import { serve } from './serve';

runCommand(async () =>
  console.log(`The web export is at ${(await serve('dist', Number(process.env.PORT ?? 8080))).url}`),
);
