export { isDiskLow } from './disk';
export { OperatorError, hasErrorCode } from './errors';
export { tryLock } from './lock';
export { aptInstall, installWith, type Installer } from './packages';
export { freePort, portProblem } from './ports';
export { findProgram, isRoot, programDirs } from './programs';
