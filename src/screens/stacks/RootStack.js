import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {BackButton} from '../../components/header/back_button';
import {SidebarLayout} from '../../components/sidebar/sidebar_layout';
import {useTheme} from '../../theme/theme_context';
import {BackupScreen} from '../Backup';
import {EditorScreen} from '../Editor';
import {FontPickerScreen} from '../FontPicker';
import {LanguagePickerScreen} from '../LanguagePicker';
import {LibraryScreen} from '../Library';
import {OutlineScreen} from '../Outline';
import {SettingsScreen} from '../Settings';
import {TrashScreen} from '../Trash';
import {useNavigationTheme} from './use_navigation_theme';

const Stack = createNativeStackNavigator();

const renderBackButton = () => <BackButton />;
const renderLayout = ({children}) => <SidebarLayout>{children}</SidebarLayout>;

export function RootStack() {
  const {t} = useTranslation();
  const {direction, isMotionReduced} = useTheme();
  const navigationTheme = useNavigationTheme();

  return (
    <NavigationContainer direction={direction} theme={navigationTheme}>
      <Stack.Navigator
        layout={renderLayout}
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'default',
          headerBackVisible: false,
          headerLeft: renderBackButton,
          headerShadowVisible: false,
          title: '',
        }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Outline" component={OutlineScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen
          name="Trash"
          component={TrashScreen}
          options={{title: t('trash.title')}}
        />
        <Stack.Screen
          name="Backup"
          component={BackupScreen}
          options={{title: t('library.backup')}}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{title: t('library.settings')}}
        />
        <Stack.Screen
          name="FontPicker"
          component={FontPickerScreen}
          options={{title: t('settings.font')}}
        />
        <Stack.Screen
          name="LanguagePicker"
          component={LanguagePickerScreen}
          options={{title: t('settings.language')}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
