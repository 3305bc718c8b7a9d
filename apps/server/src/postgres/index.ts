export { databaseAccount } from './account';
export { candidateDirs, postgresBinaries } from './binaries';
export { checkDatabase } from './check';
export { startPrivateCluster, type ClusterOptions, type PrivateCluster } from './cluster';
export { clusterPaths, hasPrivateCluster } from './layout';
export { runningClusterUrl } from './running';
export { withConnection } from './connection';
