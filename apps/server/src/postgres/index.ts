export { startPrivateCluster, type ClusterOptions, type PrivateCluster } from './cluster';
export { runningClusterUrl } from './running';
