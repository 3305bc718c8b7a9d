export { checkDatabase } from './check';
export { startPrivateCluster, type ClusterOptions, type PrivateCluster } from './cluster';
export { hasPrivateCluster } from './layout';
export { runningClusterUrl } from './running';
export { withConnection } from './connection';
