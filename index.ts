// First, because it must run before any schema is made.
import './src/utils/noEval';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { launch } from './src/state/launch';

void preventAutoHideAsync();
void launch();
registerRootComponent(App);
