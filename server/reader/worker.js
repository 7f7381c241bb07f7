import { loadModels } from './models/loadModels.js';
import { serveTasks } from './pool/serveTasks.js';
import { readTicket } from './readTicket.js';

const models = await loadModels(Number(process.argv[2]));
serveTasks(async ({ photo, today }) => (await readTicket(models, photo, today)).judgement.reading);
