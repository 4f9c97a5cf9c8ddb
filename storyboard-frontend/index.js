import './src/utilities/randomValues.js';
import { registerRootComponent } from 'expo';
import App from './App.js';

registerRootComponent(App);
