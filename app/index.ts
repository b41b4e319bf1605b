import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepOffline } from './src/services/keepOffline';

keepOffline();
registerRootComponent(App);
