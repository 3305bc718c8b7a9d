import { buildServer, buildWebApp } from './targets';

await Promise.all([buildServer(), buildWebApp()]);
