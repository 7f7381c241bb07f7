import { serveTasks } from '../../../reader/pool/serveTasks.js';

serveTasks((task) => {
  if (task === 'crash') process.exit(1);
  return task === 'hang' ? new Promise(() => {}) : task;
});
