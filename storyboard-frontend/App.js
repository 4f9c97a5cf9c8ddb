import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AccountProvider from './src/components/account/AccountProvider.js';
import DialogHost from './src/components/DialogHost.js';
import OpenProject from './src/components/OpenProject.js';
import { OverlayHost } from './src/components/Overlay';
import ScreenFault from './src/components/ScreenFault.js';
import ToastHost from './src/components/ToastHost.js';
import AcceptInvitation from './src/screens/AcceptInvitation.js';
import Account from './src/screens/Account.js';
import ArMode from './src/screens/ArMode.js';
import CharacterEditor from './src/screens/CharacterEditor.js';
import CompareShots from './src/screens/CompareShots.js';
import Export from './src/screens/Export.js';
import FileHost from './src/screens/FileHost.js';
import ModelImport from './src/screens/ModelImport.js';
import Paywall from './src/screens/Paywall.js';
import Playback from './src/screens/Playback.js';
import Project from './src/screens/Project.js';
import ProjectList from './src/screens/ProjectList.js';
import PropGenerator from './src/screens/PropGenerator.js';
import RecentlyDeleted from './src/screens/RecentlyDeleted.js';
import RestorePoints from './src/screens/RestorePoints.js';
import ScriptImport from './src/screens/ScriptImport.js';
import SetEditor from './src/screens/SetEditor.js';
import Settings from './src/screens/Settings.js';
import ShareProject from './src/screens/ShareProject.js';
import SignIn from './src/screens/SignIn.js';
import StillStudio from './src/stage/StillStudio.js';
import { shared } from './src/styles/theme.js';
import { refreshPlan } from './src/utilities/entitlement.js';
import { linking } from './src/utilities/linking.js';
import { navigatorRef } from './src/utilities/navigator.js';
import { rememberedStoresReady } from './src/utilities/rememberedStore.js';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back, which would take sideways drags from sliders and stages.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const guarded = ({ children }) => <ErrorBoundary FallbackComponent={ScreenFault}>{children}</ErrorBoundary>;

const inProject = ({ route, children }) =>
    guarded({ children: <OpenProject projectId={route.params.projectId}>{children}</OpenProject> });

export default function App() {
    const [fontsLoaded, fontError] = useFonts({ DMSans_400Regular, DMSans_700Bold });
    const [settingsLoaded, setSettingsLoaded] = useState(false);
    useEffect(() => {
        rememberedStoresReady().then(() => {
            setSettingsLoaded(true);
            refreshPlan();
        });
    }, []);
    if (!(fontsLoaded || fontError) || !settingsLoaded) return null;

    return (
        <GestureHandlerRootView style={shared.fill}>
            <SafeAreaProvider>
                <StillStudio />
                <OverlayHost>
                    <ActionSheetProvider>
                        <AccountProvider>
                            <NavigationContainer
                                ref={navigatorRef}
                                linking={linking}
                                documentTitle={{ formatter: () => '3D Storyboard' }}
                            >
                                <StatusBar style="light" />
                                <Stack.Navigator
                                    initialRouteName="ProjectList"
                                    screenOptions={SCREEN_OPTIONS}
                                    screenLayout={guarded}
                                >
                                    <Stack.Group screenOptions={{ animation: 'none' }}>
                                        <Stack.Screen name="ProjectList" component={ProjectList} />
                                        <Stack.Screen name="Account" component={Account} />
                                        <Stack.Screen name="Settings" component={Settings} />
                                    </Stack.Group>
                                    <Stack.Screen name="ScriptImport" component={ScriptImport} />
                                    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeleted} />
                                    <Stack.Screen name="SignIn" component={SignIn} />
                                    <Stack.Screen name="FileHost" component={FileHost} />
                                    <Stack.Screen name="ShareProject" component={ShareProject} />
                                    <Stack.Screen name="AcceptInvitation" component={AcceptInvitation} />
                                    <Stack.Screen name="Paywall" component={Paywall} />
                                    <Stack.Group screenLayout={inProject}>
                                        <Stack.Screen name="Project" component={Project} />
                                        <Stack.Screen
                                            name="SetEditor"
                                            component={SetEditor}
                                            options={{ gestureEnabled: false }}
                                        />
                                        <Stack.Screen
                                            name="CharacterEditor"
                                            component={CharacterEditor}
                                            options={{ gestureEnabled: false }}
                                        />
                                        <Stack.Screen name="CompareShots" component={CompareShots} />
                                        <Stack.Screen name="PropGenerator" component={PropGenerator} />
                                        <Stack.Screen name="ArMode" component={ArMode} />
                                        <Stack.Screen name="RestorePoints" component={RestorePoints} />
                                        <Stack.Screen name="Playback" component={Playback} />
                                        <Stack.Screen name="ModelImport" component={ModelImport} />
                                        <Stack.Screen name="Export" component={Export} />
                                    </Stack.Group>
                                </Stack.Navigator>
                            </NavigationContainer>
                        </AccountProvider>
                    </ActionSheetProvider>
                </OverlayHost>
                <DialogHost />
                <ToastHost />
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
