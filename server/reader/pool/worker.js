import { workerData } from 'piscina';
import { loadModels } from '../models.js';
import { readTicket } from '../readTicket.js';

const models = await loadModels(workerData.threads);

export default (photo) => readTicket(models, photo);
