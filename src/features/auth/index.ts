import { WelcomeScreen } from './screens/WelcomeScreen';

export const authScreens = { Welcome: WelcomeScreen };
