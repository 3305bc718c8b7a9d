export { OperatorError, hasErrorCode } from './errors';
export { freePort, portProblem } from './ports';
export { aptInstall, installWith, type Installer } from './packages';
export { findProgram, isRoot, programDirs } from './programs';
