import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name } from '../../app.json';
import NativeImaging from '../../modules/imaging/specs/NativeImaging';
import { PhoneCheck } from './PhoneCheck';

const Root = () => (
  <SafeAreaProvider>
    <PhoneCheck native={NativeImaging} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(name, () => Root);
