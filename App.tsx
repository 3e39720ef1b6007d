import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import TapShield from './components/common/TapShield';
import {layout} from './components/common/theme';
import NoticeSheet from './components/feedback/NoticeSheet';
import StartUp from './components/feedback/StartUp';
import TaskCard from './components/feedback/TaskCard';
import Toast from './components/feedback/Toast';
import {IsSharedView} from './components/share/IsSharedView';
import {CameraProvider} from './context/CameraContext';
import {SensorProvider} from './context/SensorContext';
import RootStack from './navigation/RootStack';
import {connectDevice} from './redux/actions/restore';
import type {AppStore} from './redux/store/createStore';
import {startApp} from './redux/store/startApp';
import {messageOf} from './utils/errors';

interface Props {
  /** Set when a share link opened the app. */
  sharedViewId?: string;
}

const App = ({sharedViewId}: Props) => {
  const [outcome, setOutcome] = useState<{store?: AppStore; error?: string}>();
  const store = outcome?.store;

  useEffect(() => {
    if (!outcome) {
      startApp(sharedViewId).then(
        started => setOutcome({store: started}),
        error => setOutcome({error: messageOf(error)}),
      );
    }
  }, [outcome, sharedViewId]);
  useEffect(() => store?.dispatch(connectDevice()), [store]);

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        {store ? (
          <Provider store={store}>
            <CameraProvider>
              <SensorProvider>
                <IsSharedView value={Boolean(sharedViewId)}>
                  <RootStack />
                </IsSharedView>
              </SensorProvider>
              <TaskCard />
              <NoticeSheet />
              <Toast />
              <TapShield />
            </CameraProvider>
          </Provider>
        ) : (
          <StartUp
            error={outcome?.error}
            isSharedView={Boolean(sharedViewId)}
            onRetry={() => setOutcome(undefined)}
          />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
