import { about } from './about';
import { app } from './app';
import { backup } from './backup';
import { car } from './car';
import { common } from './common';
import { destination } from './destination';
import { log } from './log';
import { map } from './map';
import { navigation } from './navigation';
import { recording } from './recording';
import { recordingControls } from './recordingControls';
import { savedPlaces } from './savedPlaces';
import { search } from './search';
import { settings } from './settings';
import { subscription } from './subscription';
import { voice } from './voice';

export const en = {
  about,
  app,
  backup,
  car,
  common,
  destination,
  log,
  map,
  navigation,
  recording,
  recordingControls,
  savedPlaces,
  search,
  settings,
  subscription,
  voice,
};
