import { runLane } from '../../support/lane.js';

runLane(import.meta.url);
