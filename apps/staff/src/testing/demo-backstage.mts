import provideTestCluster from '../../../server/src/testing/cluster';
import { answer } from './answer.mts';
import { startTour } from './tour.mts';

const stopCluster = await provideTestCluster();
const tour = await startTour();

answer({
  owner: () => ({ ...tour.roles.owner, url: tour.url }),
  stop: () => tour.stop().then(stopCluster),
});
