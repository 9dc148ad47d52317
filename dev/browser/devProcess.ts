import {devProcessAt} from '../devState';

export const devProcess = devProcessAt(location.origin);
