import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';

import { registerWidgetTask } from '@/services/widget/task';

import { App } from './App';

void preventAutoHideAsync();
// Already so on phones. In a browser it takes hidden tabs out of the keyboard's way.
enableScreens();
registerRootComponent(App);
registerWidgetTask();
