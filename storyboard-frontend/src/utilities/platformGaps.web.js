import { BackHandler } from 'react-native';

// Action sheets listen for Android's back button, and the web's stand-in logs an error at every listener.
BackHandler.addEventListener = () => ({ remove() {} });
