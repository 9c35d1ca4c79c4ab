import { addToControl, engineHost, setControl } from './host';
import { LiveRun } from './live-run';

export { engineHost, setControl };

export const liveRun = new LiveRun(engineHost, setControl, addToControl);
