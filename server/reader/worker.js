import { loadModels } from './models.js';
import { serveTasks } from './pool/serveTasks.js';
import { readTicket } from './readTicket.js';

const models = await loadModels(Number(process.argv[2]));
serveTasks((photo) => readTicket(models, photo));
