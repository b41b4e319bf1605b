import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepListsDrawing } from './src/services/keepListsDrawing';
import { keepOffline } from './src/services/keepOffline';

keepListsDrawing();
keepOffline();
registerRootComponent(App);
