import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PhotoScreen } from '../features/camera/screens/PhotoScreen';
import { CompareScreen } from '../features/compare/screens/CompareScreen';
import { NewJourneyScreen } from '../features/newJourney/screens/NewJourneyScreen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { RecordScreen } from '../features/record/screens/RecordScreen';
import { ReflectionScreen } from '../features/reflection/screens/ReflectionScreen';
import { ReportScreen } from '../features/report/screens/ReportScreen';
import { RouteScreen } from '../features/route/screens/RouteScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { ConversationScreen } from '../features/translate/screens/ConversationScreen';
import { useSetting } from '../hooks/useRuntime';
import { useThemeName } from '../theme/themedStyles';
import { PALETTES, type Palette } from '../theme/tokens';
import { rootNavigation } from './rootNavigation';
import { Tabs } from './Tabs';
import type { StackParams } from './types';
import { useReturnToForm } from './useReturnToForm';

const Stack = createNativeStackNavigator<StackParams>();

const onPage = (theme: Theme, { page }: Palette): Theme => ({
  ...theme,
  colors: { ...theme.colors, background: page },
});
const THEMES = {
  light: onPage(DefaultTheme, PALETTES.light),
  dark: onPage(DarkTheme, PALETTES.dark),
};

export function RootStack() {
  const onboarded = useSetting('onboarded');
  useReturnToForm();

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={THEMES[useThemeName()]}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="NewJourney" component={NewJourneyScreen} />
            <Stack.Screen name="Route" component={RouteScreen} />
            <Stack.Screen name="Reflection" component={ReflectionScreen} />
            <Stack.Screen name="Record" component={RecordScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Conversation" component={ConversationScreen} />
            <Stack.Screen name="Photo" component={PhotoScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
