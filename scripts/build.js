import { buildWebApp } from './steps.js';

buildWebApp();
